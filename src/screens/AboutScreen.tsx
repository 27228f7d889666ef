import type { ReactElement } from 'react';
import { version } from '../../package.json';
import { AppText, Hint } from '../components/AppText';
import { Card, RowCard, Section } from '../components/Card';
import { BackHeader } from '../components/Header';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { CREDITS } from '../i18n/credits';
import { t } from '../i18n/translate';

export const AboutScreen = (): ReactElement => (
  <Screen header={<BackHeader title={t('settings.about')} />}>
    <Section title={t('about.privacy')}>
      <Card>
        <AppText>{t('about.privacyBody')}</AppText>
      </Card>
    </Section>
    <Section title={t('about.licences')}>
      <RowCard>
        {CREDITS.map(({ licence, works }) => (
          <Row key={licence} title={licence} detail={works} />
        ))}
      </RowCard>
    </Section>
    <Hint centered>{t('about.version', { version })}</Hint>
  </Screen>
);

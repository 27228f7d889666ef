import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useCore } from '../context/coreContext';
import type { InstalledApp } from '../shield/shieldRules';
import { monogramColors } from '../theme/tokens';
import { AppText } from './AppText';

interface Props {
  app: InstalledApp;
  size: number;
}

/** Loads the icon only once it is on screen, and shows an initial meanwhile. */
export function AppIcon({ app, size }: Props): ReactElement {
  const { watcher } = useCore();
  const { packageName, label } = app;
  const [icon, setIcon] = useState<{ of: string; uri: string | null }>();

  useEffect(() => {
    watcher.loadIcon(packageName).then(
      uri => setIcon({ of: packageName, uri }),
      () => {},
    );
  }, [packageName, watcher]);

  const square = { width: size, height: size, borderRadius: size / 4 };
  if (icon?.of === packageName && icon.uri) {
    return <Image aria-hidden source={{ uri: icon.uri }} style={square} />;
  }
  const [initial = ''] = label;
  const shade = (initial.codePointAt(0) ?? 0) % monogramColors.length;
  return (
    <View
      aria-hidden
      style={[
        styles.monogram,
        square,
        { backgroundColor: monogramColors[shade] },
      ]}
    >
      <AppText
        variant={size > 48 ? 'figure' : 'button'}
        allowFontScaling={false}
      >
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  monogram: { alignItems: 'center', justifyContent: 'center' },
});

import type { ReactElement, ReactNode } from 'react';
import { Section } from './Card';
import { Chip, ChipRow } from './Chip';

interface Props<Option extends string> {
  title: string;
  options: readonly Option[];
  value: Option;
  nameOf(option: Option): string;
  onChange(option: Option): void;
  children?: ReactNode;
}

export function Choices<Option extends string>({
  title,
  options,
  value,
  nameOf,
  onChange,
  children,
}: Props<Option>): ReactElement {
  return (
    <Section title={title}>
      <ChipRow label={title}>
        {options.map(option => (
          <Chip
            key={option}
            text={nameOf(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipRow>
      {children}
    </Section>
  );
}

import type { ComponentProps } from 'react';
import { hyphenateName } from '@/catalog/hyphenateName';
import type { BirdFacts } from '@/catalog/types';
import { useLanguage } from '@/context/LanguageContext';
import { Text } from '../Text';

type Props = Omit<ComponentProps<typeof Text>, 'children'> & { bird: BirdFacts };

export function BirdName({ bird, variant = 'label', ...textProps }: Props) {
  const language = useLanguage();
  return (
    <Text variant={variant} {...textProps}>
      {hyphenateName(bird.names[language])}
    </Text>
  );
}

/** The common name above the scientific name. */
export function BirdNames(props: Props) {
  return (
    <>
      <BirdName {...props} />
      <Text variant="scientific" color="textSecondary">
        {props.bird.scientificName}
      </Text>
    </>
  );
}

import { memo } from 'react';
import { View } from 'react-native';
import { getLicenseUrl } from '@/catalog/licenseUrl';
import type { Bird } from '@/catalog/types';
import { useTranslation } from '@/context/LanguageContext';
import { formatImageCredit, formatRecordingCredit } from '@/i18n/credits';
import { BirdName } from '../bird/BirdName';
import { BirdThumbnail } from '../bird/BirdThumbnail';
import { Card } from '../Card';
import { ChipRow } from '../ChipRow';
import { ExternalLink } from '../ExternalLink';
import { Row, RowContent } from '../Row';
import { Text } from '../Text';

export const BirdCredits = memo(function BirdCredits({ bird }: { bird: Bird }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <BirdThumbnail bird={bird} size={40} />
        <RowContent>
          <BirdName role="heading" bird={bird} />
        </RowContent>
      </Row>
      <FileCredit
        textParts={[formatImageCredit(bird, t), bird.imageOrigin === 'photo' && t('credits.resized')]}
        license={bird.imageLicense}
        sourceUrl={bird.imageSourceUrl}
      />
      {bird.recordings.map((recording) => (
        <FileCredit
          key={recording.id}
          textParts={[
            t(`recordingType.${recording.type}`),
            formatRecordingCredit(recording, t),
            recording.origin === 'field' && t('credits.trimmed'),
          ]}
          license={recording.license}
          sourceUrl={recording.sourceUrl}
        />
      ))}
    </Card>
  );
});

type FileCreditProps = { textParts: (string | false)[]; license: string; sourceUrl: string | null };

function FileCredit({ textParts, license, sourceUrl }: FileCreditProps) {
  const { t } = useTranslation();
  const links = [
    { label: t('credits.source'), url: sourceUrl },
    { label: t('credits.license'), url: getLicenseUrl(license) },
  ];
  return (
    <View>
      <Text variant="caption">{textParts.filter(Boolean).join(' · ')}</Text>
      <ChipRow>
        {links.map(({ label, url }) => url && <ExternalLink key={label} label={label} url={url} />)}
      </ChipRow>
    </View>
  );
}

import { useOpenUrl } from '@/hooks/useOpenUrl';
import { Chip } from './Chip';

export function ExternalLink({ label, url }: { label: string; url: string }) {
  const openUrl = useOpenUrl();
  return <Chip role="button" icon="external-link-alt" label={label} onPress={() => openUrl(url)} />;
}

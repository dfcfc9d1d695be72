import type { ReactNode } from 'react';

import ExternalLink from 'lucide-react-native/icons/external-link';
import { Linking } from 'react-native';

import { TextButton } from '../../ui/Button';
import { Row } from '../../ui/Stack';

export interface WebsiteLinkProps {
  url: string;
}

export function WebsiteLink({ url }: WebsiteLinkProps): ReactNode {
  const address = url.replace(/^https?:\/\//i, '');
  return (
    <Row>
      <TextButton label={address} trailingIcon={ExternalLink} onPress={() => Linking.openURL(url)} />
    </Row>
  );
}

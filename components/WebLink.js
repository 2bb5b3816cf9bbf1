import { Linking } from 'react-native';

import { AppText, Icon, Row } from './design-system';

// No user name before the host, which could make a link look like another site's.
const HTTPS_HOST = /^https:\/\/(?:www\.)?([\w.-]+)(?=[/?#]|$)/i;

export const httpsHost = (url) => HTTPS_HOST.exec(url)?.[1] ?? null;

/** Content is data from a server, so it never opens `tel:`, `intent:` or any other kind of link. */
export function openWebLink(url) {
  if (httpsHost(url)) Linking.openURL(url).catch(() => {});
}

/** A source, which can be opened when it is a web address. */
export function SourceRow({ title, source, children }) {
  const host = httpsHost(source);
  const link = host && {
    role: 'link',
    trailing: <Icon name="open-outline" />,
    onPress: () => openWebLink(source),
  };
  return (
    <Row title={title} {...link}>
      <AppText variant="secondary" tone="muted" numberOfLines={host ? 1 : undefined}>
        {source.replace(HTTPS_HOST, '$1')}
      </AppText>
      {children}
    </Row>
  );
}

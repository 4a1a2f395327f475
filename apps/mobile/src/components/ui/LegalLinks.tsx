import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { SERVER_URL } from '@/platform/serverAddress';
import brand from '../../../brand.json';
import { Button } from './Button';

const PAGES = ['privacy', 'terms', 'support'] as const;

/** Opens each page in the browser. A path alone is on the backend. */
export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.links}>
      {PAGES.map((page) => (
        <Button
          key={page}
          compact
          kind="plain"
          role="link"
          label={t(`links.${page}`)}
          onPress={() => Linking.openURL(new URL(brand.links[page], SERVER_URL).href)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});

import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import type { Contact } from 'src/api/generated';
import { Icon, type IconComponent } from 'src/components/Icon';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { showToast } from 'src/components/Toast';
import { Touchable } from 'src/components/Touchable';
import { useIsNarrow } from 'src/hooks/useIsNarrow';
import { createStylesHook } from 'src/theme/theme';

import { createMailUrl, createPhoneUrl } from '../contactLinks';

export function ContactRow({ contact }: { contact: Contact }): ReactNode {
  const styles = useStyles();
  const { name, role, phone, email } = contact;
  const title = name ?? role;
  const isNarrow = useIsNarrow();
  const addresses = [phone, email].filter(Boolean).map((address) => (
    <Text key={address} variant="caption" color="textMuted" selectable>
      {address}
    </Text>
  ));

  return (
    <Row wrap style={styles.row}>
      <Column fill>
        <Text variant="row">{title}</Text>
        {name !== null && <Text variant="label">{role}</Text>}
        {!isNarrow && addresses}
      </Column>
      {email !== null && (
        <LinkButton
          icon={Mail}
          label={`Write to ${title}`}
          url={createMailUrl(email)}
          failureMessage={`No mail app is set up. The address is ${email}`}
        />
      )}
      {phone !== null && (
        <LinkButton
          icon={Phone}
          label={`Call ${title}`}
          url={createPhoneUrl(phone)}
          failureMessage={`The call did not start. The number is ${phone}`}
        />
      )}
      {isNarrow && <Column style={styles.fullWidth}>{addresses}</Column>}
    </Row>
  );
}

interface LinkButtonProps {
  icon: IconComponent;
  label: string;
  url: string;
  failureMessage: string;
}

function LinkButton({ icon, label, url, failureMessage }: LinkButtonProps): ReactNode {
  const styles = useStyles();
  const openUrl = (): Promise<void> =>
    Linking.openURL(url).catch(() => showToast({ message: failureMessage, isError: true }));

  return (
    <Touchable aria-label={label} onPress={openUrl} style={styles.button}>
      <Icon icon={icon} color="accent" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  row: { columnGap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  fullWidth: { width: '100%' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentSubtle,
  },
}));

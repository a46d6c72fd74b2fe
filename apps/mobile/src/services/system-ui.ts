import { Alert, Appearance, Platform, Share } from 'react-native';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
}

/** Dialogs and appearance that the operating system controls. */
export interface SystemUi {
  /** Resolves to true if the user confirms the destructive action. */
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
  shareLink: (text: string, url: string) => Promise<void>;
  setColorScheme: (colorScheme: 'system' | 'light' | 'dark') => void;
}

export const nativeSystemUi: SystemUi = {
  confirmAction: ({ title, message, confirmLabel }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
  shareLink: async (text, url) => {
    // Android discards `url`. iOS shares both fields, so there the message omits the link.
    await Share.share(
      Platform.OS === 'ios' ? { message: text, url } : { message: `${text}\n${url}` },
    );
  },
  setColorScheme: (colorScheme) => {
    Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
  },
};

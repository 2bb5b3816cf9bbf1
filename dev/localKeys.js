// For the local emulator only. Anyone who has this repository can sign with it.
export const LOCAL_KEYS = {
  CONTENT_SIGNING_KEY: 'rodavia_secret_197118bfd7d2a7711245d899846c941c5f58f77684fef5ee5a5360b70ce42148',
  EXPO_PUBLIC_CONTENT_PUBLIC_KEYS: '1ead6ef64920aa6da0c71b763b1ced67b1ca7e060a338e4681389fd6de25ce32',
};

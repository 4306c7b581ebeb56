import { type EffectCallback, useEffect } from 'react';

export const router = {
  back: jest.fn(),
  canDismiss: jest.fn(() => false),
  canGoBack: jest.fn(() => true),
  dismissTo: jest.fn(),
  navigate: jest.fn(),
  push: jest.fn(),
  replace: jest.fn(),
  setParams: jest.fn(),
};

export const navigation = { dispatch: jest.fn(), setOptions: jest.fn(), addListener: jest.fn() };

export const useRouter = () => router;
export const useNavigation = () => navigation;
export const useLocalSearchParams = jest.fn(() => ({}));
export const useIsFocused = () => true;
export const useScrollToTop = () => undefined;

export function useFocusEffect(effect: EffectCallback) {
  useEffect(effect, [effect]);
}

export function Redirect({ href }: { href: unknown }) {
  useEffect(() => void router.replace(href), [href]);
  return null;
}

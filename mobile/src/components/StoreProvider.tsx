import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { useDevice } from '../hooks/useDevice';
import { useTranslation } from '../hooks/useTranslation';
import { type AppStore, createStore } from '../redux/store';
import Button from './Button';
import EmptyState from './EmptyState';

/** Renders its children once the stored state has loaded. */
const StoreProvider = ({
  children,
}: PropsWithChildren): ReactElement | null => {
  const { t } = useTranslation();
  const device = useDevice();
  const [store, setStore] = useState<AppStore>();
  const [hasFailed, setHasFailed] = useState(false);

  const loadStore = useCallback(() => {
    setHasFailed(false);
    createStore(device).then(setStore, (error: unknown) => {
      console.error('Failed to load the stored state', error);
      setHasFailed(true);
    });
  }, [device]);
  useEffect(loadStore, [loadStore]);

  // Recovers from a keystore that can no longer decrypt the tokens. Drafts and the outbox stay.
  const discardTokens = (): void => {
    device.tokenStore.clear().then(loadStore, loadStore);
  };

  if (hasFailed) {
    return (
      <SafeAreaView>
        <EmptyState
          icon={CircleAlert}
          title={t('common.startupFailed')}
          message={t('common.startupFailedMessage')}
        >
          <Button label={t('common.retry')} onPress={loadStore} />
          <Button
            label={t('common.signInAgain')}
            variant="secondary"
            onPress={discardTokens}
          />
        </EmptyState>
      </SafeAreaView>
    );
  }
  return store ? <Provider store={store}>{children}</Provider> : null;
};

export default StoreProvider;

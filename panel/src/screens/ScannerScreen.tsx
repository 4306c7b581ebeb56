import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { IoVideocamOffOutline } from 'react-icons/io5';
import { useStore } from 'zustand';

import { Button } from '../components/Button';
import { CameraPreview } from '../components/CameraPreview';
import { Layout } from '../components/Layout';
import { StatusScreen } from '../components/StatusScreen';
import { Title } from '../components/Title';
import { startQrScan } from '../logic/qrScanner';
import { usePanel } from '../panelContext';

export function ScannerScreen(): ReactNode {
  const { t } = useTranslation();
  const { camera, entries, showScreen } = usePanel();
  const { status, stream } = useStore(camera.store);

  useEffect(
    () => startQrScan(camera, (code) => entries.submitCode({ kind: 'pass', code })),
    [camera, entries],
  );

  if (status === 'failed') {
    return (
      <StatusScreen
        icon={IoVideocamOffOutline}
        tone="warning"
        title={t('scanner.failed')}
        message={t('scanner.failedHint')}
        actions={
          <>
            <Button
              label={t('home.call')}
              variant="solid"
              onClick={() => showScreen('directory')}
            />
            <Button label={t('actions.back')} onClick={() => showScreen('home')} />
          </>
        }
      />
    );
  }
  return (
    <Layout className="centered" onBack={() => showScreen('home')}>
      <div className="centered-text">
        <Title>{t('scanner.title')}</Title>
        <p className="hint">{t('scanner.hint')}</p>
      </div>
      <div className="viewfinder gradient-outline">
        <CameraPreview stream={stream} label={t('scanner.preview')} />
        <span className="viewfinder-corners" />
      </div>
    </Layout>
  );
}

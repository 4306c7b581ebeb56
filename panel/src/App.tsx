import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmark } from 'react-icons/io5';
import { useStore } from 'zustand';

import { Button } from './components/Button';
import { StatusScreen } from './components/StatusScreen';
import { usePanel } from './panelContext';
import { CallOutcomeScreen } from './screens/CallOutcomeScreen';
import { CallScreen } from './screens/CallScreen';
import { DirectoryScreen } from './screens/DirectoryScreen';
import { HomeScreen } from './screens/HomeScreen';
import { KeypadScreen } from './screens/KeypadScreen';
import { PairingScreen } from './screens/PairingScreen';
import { RefusalScreen } from './screens/RefusalScreen';
import { ScannerScreen } from './screens/ScannerScreen';

/** Selects the screen from the panel's state, most urgent first. */
export function App(): ReactNode {
  const { t } = useTranslation();
  const { session, calls, entries, visit, showScreen, endVisit } = usePanel();
  const { status, info } = useStore(session.store);
  const call = useStore(calls.store);
  const entry = useStore(entries.store);
  const { screen, isDoorOpen } = useStore(visit);

  if (status !== 'paired') return <PairingScreen isRevoked={status === 'revoked'} />;
  if (!info) {
    return <StatusScreen title={t('connection.title')} message={t('connection.message')} />;
  }
  if (call.phase === 'dialing' || call.phase === 'live') return <CallScreen state={call} />;
  if (isDoorOpen) {
    return (
      <StatusScreen
        icon={IoCheckmark}
        tone="success"
        title={t('door.title')}
        message={t('door.message')}
        reply={'call' in call ? call.call.reply : null}
        actions={<Button label={t('actions.done')} onClick={endVisit} />}
      />
    );
  }
  if (call.phase !== 'idle') return <CallOutcomeScreen state={call} />;
  if (entry.phase === 'checking') return <StatusScreen title={t('entry.checking')} />;
  if (entry.phase === 'refused') {
    return <RefusalScreen refusal={entry.refusal} timeZone={info.timezone} />;
  }
  if (entry.phase === 'needsUnit') {
    return (
      <DirectoryScreen
        title={t('directory.unitRequired')}
        actionLabel={t('directory.select')}
        onSelect={({ id }) => entries.submitCode({ kind: 'pin', code: entry.code, unitId: id })}
        onBack={() => showScreen('keypad')}
      />
    );
  }

  switch (screen) {
    case 'home':
      return <HomeScreen info={info} />;
    case 'keypad':
      return <KeypadScreen />;
    case 'scanner':
      return <ScannerScreen />;
    case 'directory':
      return (
        <DirectoryScreen
          title={t('directory.title')}
          actionLabel={t('directory.call')}
          onSelect={calls.startCall}
          onBack={() => showScreen('home')}
        />
      );
  }
}

import logoUrl from '@lintel/design/logo.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoChevronBack, IoCloudOfflineOutline } from 'react-icons/io5';
import { useStore } from 'zustand';

import { LANGUAGES } from '../locales';
import { usePanel } from '../panelContext';

interface LayoutProps {
  className: string;
  onBack?: () => void;
  children: ReactNode;
}

export function Layout({ className, onBack, children }: LayoutProps): ReactNode {
  const { t } = useTranslation();
  const { visit, session } = usePanel();
  const language = useStore(visit, (state) => state.language);
  const isOffline = useStore(session.store, ({ info, isConnected }) => info && !isConnected);

  return (
    <div className="layout">
      <header>
        {onBack ? (
          <button type="button" className="chip back" onClick={onBack}>
            <IoChevronBack aria-hidden />
            {t('actions.back')}
          </button>
        ) : (
          <img className="logo" src={logoUrl} alt="Lintel" />
        )}
        <div className="languages" role="group" aria-label={t('language')}>
          {LANGUAGES.map(({ code, name }) => (
            <button
              key={code}
              type="button"
              className="chip"
              lang={code}
              aria-label={`${code.toUpperCase()}, ${name}`}
              aria-pressed={code === language}
              onClick={() => visit.setState({ language: code })}
            >
              {code.toUpperCase()}
            </button>
          ))}
        </div>
      </header>
      <main className={className}>{children}</main>
      {isOffline && (
        <p className="offline-banner tone-warning" role="status">
          <IoCloudOfflineOutline aria-hidden />
          {t('connection.lost')}
        </p>
      )}
    </div>
  );
}

import type { Schemas } from '@lintel/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IoCall,
  IoChevronForward,
  IoHeadsetOutline,
  IoKeypadOutline,
  IoQrCodeOutline,
  IoVideocam,
} from 'react-icons/io5';

import { Layout } from '../components/Layout';
import { Title } from '../components/Title';
import { usePanel } from '../panelContext';

export function HomeScreen({ info }: { info: Schemas['PanelInfo'] }): ReactNode {
  const { t } = useTranslation();
  const { calls, showScreen } = usePanel();
  const { frontDesk, hasCamera, hasKeypad } = info;

  return (
    <Layout className="home">
      <div className="home-heading">
        <p className="hint">{info.entranceName}</p>
        <Title>
          <span className="welcome">{t('home.welcome')}</span> {info.propertyName}
        </Title>
      </div>
      <div className="home-options">
        <button
          type="button"
          className="card hero gradient-outline"
          onClick={() => showScreen('directory')}
        >
          <span className="icon-tile hero-icon" aria-hidden>
            {hasCamera ? <IoVideocam /> : <IoCall />}
          </span>
          <span className="row-text">
            <span className="hero-title">{t('home.call')}</span>
            <span className="hero-hint">{t('home.callHint')}</span>
          </span>
          <IoChevronForward className="chevron" aria-hidden />
        </button>
        {(hasKeypad || hasCamera) && (
          <div className="tiles">
            {hasKeypad && (
              <button type="button" className="card tile" onClick={() => showScreen('keypad')}>
                <span className="icon-tile tone-accent" aria-hidden>
                  <IoKeypadOutline />
                </span>
                {t('home.pin')}
              </button>
            )}
            {hasCamera && (
              <button type="button" className="card tile" onClick={() => showScreen('scanner')}>
                <span className="icon-tile tone-accent" aria-hidden>
                  <IoQrCodeOutline />
                </span>
                {t('home.scan')}
              </button>
            )}
          </div>
        )}
        {frontDesk && (
          <button
            type="button"
            className="card shortcut"
            onClick={() => calls.startCall(frontDesk)}
          >
            <IoHeadsetOutline className="shortcut-icon" aria-hidden />
            <span className="row-text">{t('home.frontDesk')}</span>
            <IoChevronForward className="chevron" aria-hidden />
          </button>
        )}
      </div>
      {hasCamera && <p className="footnote">{t('home.cameraNotice')}</p>}
    </Layout>
  );
}

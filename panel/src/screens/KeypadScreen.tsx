import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBackspaceOutline } from 'react-icons/io5';

import { Layout } from '../components/Layout';
import { Title } from '../components/Title';
import { usePanel } from '../panelContext';

const PIN_LENGTH = 6;

export function KeypadScreen(): ReactNode {
  const { t } = useTranslation();
  const { entries, showScreen } = usePanel();
  const [pin, setPin] = useState('');

  function appendDigit(digit: string): void {
    const code = pin + digit;
    setPin(code);
    if (code.length === PIN_LENGTH) void entries.submitCode({ kind: 'pin', code });
  }

  const deleteDigit = (): void => setPin(pin.slice(0, -1));

  // Some panels have a hardware keypad, which the browser sees as a keyboard.
  const handleKeyDown = useEffectEvent(({ key, repeat }: KeyboardEvent) => {
    if (/^\d$/.test(key) && !repeat) appendDigit(key);
    if (key === 'Backspace') deleteDigit();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);

  const renderDigit = (digit: string): ReactNode => (
    <button key={digit} type="button" className="key" onClick={() => appendDigit(digit)}>
      {digit}
    </button>
  );

  return (
    <Layout className="centered" onBack={() => showScreen('home')}>
      <div className="centered-text">
        <Title>{t('keypad.title')}</Title>
        <p className="hint">{t('keypad.hint')}</p>
        <div className="pin-dots" role="status">
          <span className="visually-hidden">
            {t('keypad.progress', { digitCount: pin.length })}
          </span>
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <span key={index} className={index < pin.length ? 'pin-dot filled' : 'pin-dot'} />
          ))}
        </div>
      </div>
      <div className="keypad">
        {[...'123456789'].map(renderDigit)}
        <button type="button" className="key key-plain" onClick={() => setPin('')}>
          {t('keyboard.clear')}
        </button>
        {renderDigit('0')}
        <button
          type="button"
          className="key key-plain"
          aria-label={t('keyboard.delete')}
          onClick={deleteDigit}
        >
          <IoBackspaceOutline aria-hidden />
        </button>
      </div>
    </Layout>
  );
}

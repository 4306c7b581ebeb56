import type { Schemas } from '@lintel/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBackspaceOutline } from 'react-icons/io5';
import { useStore } from 'zustand';

import { usePanel } from '../panelContext';

const DIGIT_ROW = '1234567890';
const LAYOUTS: Record<Schemas['Language'], { letterRows: string[]; symbolRow: string }> = {
  en: { letterRows: ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'], symbolRow: '.,?!@#&+:/' },
  es: { letterRows: ['qwertyuiop', 'asdfghjklñ', 'zxcvbnm'], symbolRow: 'áéíóú.,¿?!' },
  fr: { letterRows: ['azertyuiop', 'qsdfghjklm', 'wxcvbn'], symbolRow: 'éèêàçô.,?!' },
};

interface KeyboardProps {
  /** `code` has letters and digits, `name` adds separators, and `sentence` adds symbols. */
  mode: 'code' | 'name' | 'sentence';
  value: string;
  maxLength: number;
  onChange: (value: string) => void;
}

export function Keyboard({ mode, value, maxLength, onChange }: KeyboardProps): ReactNode {
  const { t } = useTranslation();
  const { letterRows, symbolRow } = LAYOUTS[useStore(usePanel().visit).language];
  const rows = [DIGIT_ROW, ...(mode === 'sentence' ? [symbolRow] : []), ...letterRows];
  const isUpperCase = mode !== 'sentence' || /(^|[.?!] )¿?$/.test(value);

  function appendText(text: string): void {
    if (value.length < maxLength) onChange(value + text);
  }

  function renderKey(character: string): ReactNode {
    const text = isUpperCase ? character.toUpperCase() : character;
    return (
      <button key={character} type="button" className="key" onClick={() => appendText(text)}>
        {text}
      </button>
    );
  }

  return (
    <div
      className={`keyboard keyboard-${mode}`}
      role="group"
      aria-label={t('keyboard.label')}
      // Keeps the focus and the caret in the text field.
      onMouseDown={(event) => event.preventDefault()}
    >
      {rows.map((row, index) => (
        <div key={row} className="key-row">
          {[...row].map(renderKey)}
          {index === rows.length - 1 && (
            <button
              type="button"
              className="key key-wide"
              aria-label={t('keyboard.delete')}
              onClick={() => onChange([...value].slice(0, -1).join(''))}
            >
              <IoBackspaceOutline aria-hidden />
            </button>
          )}
        </div>
      ))}
      {mode !== 'code' && (
        <div className="key-row">
          {renderKey("'")}
          <button type="button" className="key key-space" onClick={() => appendText(' ')}>
            {t('keyboard.space')}
          </button>
          {renderKey('-')}
        </div>
      )}
    </div>
  );
}

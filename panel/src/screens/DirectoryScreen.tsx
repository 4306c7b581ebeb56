import type { Schemas } from '@lintel/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloseCircle, IoSearch } from 'react-icons/io5';

import { Keyboard } from '../components/Keyboard';
import { KIOSK_FIELD_PROPS } from '../components/kioskFieldProps';
import { Layout } from '../components/Layout';
import { UnitList } from '../components/UnitList';

const MAX_SEARCH_LENGTH = 40;

interface DirectoryScreenProps {
  title: string;
  actionLabel: string;
  onSelect: (unit: Schemas['DirectoryUnit']) => void;
  onBack: () => void;
}

export function DirectoryScreen(props: DirectoryScreenProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');

  return (
    <Layout className="split" onBack={props.onBack}>
      <div className="split-main">
        <h1>{props.title}</h1>
        <div className="search">
          <IoSearch aria-hidden />
          <input
            {...KIOSK_FIELD_PROPS}
            className="field"
            aria-label={t('directory.search')}
            placeholder={t('directory.search')}
            maxLength={MAX_SEARCH_LENGTH}
            value={search}
            onChange={(event) => setSearch(event.target.value)}
          />
          {search && (
            <button type="button" aria-label={t('keyboard.clear')} onClick={() => setSearch('')}>
              <IoCloseCircle aria-hidden />
            </button>
          )}
        </div>
        <UnitList
          search={search.trim()}
          actionLabel={props.actionLabel}
          onSelect={props.onSelect}
        />
      </div>
      <Keyboard mode="name" value={search} maxLength={MAX_SEARCH_LENGTH} onChange={setSearch} />
    </Layout>
  );
}

import { type Schemas, unwrapResponse } from '@lintel/api-client';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatUnit } from '../locales/formatting';
import { usePanel } from '../panelContext';
import { Button } from './Button';

const SERVER_PAGE_SIZE = 50;
const SKELETON_ROW_COUNT = 4;

interface UnitListProps {
  search: string;
  actionLabel: string;
  onSelect: (unit: Schemas['DirectoryUnit']) => void;
}

export function UnitList({ search, actionLabel, onSelect }: UnitListProps): ReactNode {
  const { t } = useTranslation();
  const { api } = usePanel().session;
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['directory', search],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/api/v1/panel/directory', { params: { query: { search } }, signal })),
    placeholderData: keepPreviousData,
    networkMode: 'always',
    retry: false,
    // A resident who hides their name must not stay listed from a cache.
    gcTime: 0,
  });

  if (isError) {
    return (
      <div className="unit-list unit-list-message" role="alert">
        <p className="row-title">{t('errors.network')}</p>
        <Button label={t('actions.retry')} isLoading={isFetching} onClick={() => refetch()} />
      </div>
    );
  }
  if (!data) {
    return (
      <div className="unit-list" role="status" aria-label={t('directory.loading')}>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <div key={index} className="unit-row">
            <span className="skeleton" />
          </div>
        ))}
      </div>
    );
  }
  if (data.length === 0) {
    return (
      <div className="unit-list unit-list-message" role="status">
        <p className="row-title">
          {search ? t('directory.noMatch', { search }) : t('directory.empty')}
        </p>
        <p className="row-detail">{t(search ? 'directory.noMatchHint' : 'directory.emptyHint')}</p>
      </div>
    );
  }
  return (
    <ul className="unit-list">
      {data.map((unit) => (
        <li key={unit.id}>
          <button type="button" className="unit-row" onClick={() => onSelect(unit)}>
            <span className="row-text">
              <span className="row-title">{formatUnit(t, unit.name)}</span>
              <span className="row-detail">{unit.residentNames.join(', ')}</span>
            </span>
            <span className="pill tone-accent">{actionLabel}</span>
          </button>
        </li>
      ))}
      {data.length >= SERVER_PAGE_SIZE && (
        <li className="unit-row row-detail">{t('directory.more')}</li>
      )}
    </ul>
  );
}

import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';

interface NoticeProps {
  icon: IconType;
  tone: 'accent' | 'success' | 'warning';
  title: string;
  message?: string;
}

export function Notice({ icon: Icon, tone, title, message }: NoticeProps): ReactNode {
  return (
    <div className={`notice tone-${tone}`} role="alert">
      <Icon aria-hidden />
      <div>
        <p className="notice-title">{title}</p>
        {message && <p className="notice-message">{message}</p>}
      </div>
    </div>
  );
}

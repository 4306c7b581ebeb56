import type { Schemas } from '@lintel/api-client';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';

import { Layout } from './Layout';
import { ReplyCard } from './ReplyCard';
import { Title } from './Title';

interface StatusScreenProps {
  /** Without it, the screen shows a spinner. */
  icon?: IconType;
  tone?: 'accent' | 'success' | 'warning';
  title: string;
  message?: string;
  reply?: Schemas['CallReply'] | null;
  actions?: ReactNode;
  children?: ReactNode;
}

export function StatusScreen(props: StatusScreenProps): ReactNode {
  const { icon: Icon, tone = 'accent', title, message, reply, actions, children } = props;
  return (
    <Layout className="status">
      <div className="status-body" key={title}>
        <div className={`status-icon tone-${tone}`}>
          {Icon ? <Icon aria-hidden /> : <span className="spinner" />}
        </div>
        <Title>{title}</Title>
        {message && <p className="hint">{message}</p>}
        {reply && <ReplyCard reply={reply} />}
        {children}
      </div>
      {actions && <div className="actions">{actions}</div>}
    </Layout>
  );
}

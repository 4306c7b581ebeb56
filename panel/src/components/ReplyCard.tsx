import type { Schemas } from '@lintel/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const LONG_REPLY_LENGTH = 40;

export function ReplyCard({ reply }: { reply: Schemas['CallReply'] }): ReactNode {
  const { t } = useTranslation();
  const text = reply.preset ? t(`replies.${reply.preset}`) : reply.text;
  return (
    <div key={reply.id} className="reply gradient-outline" role="alert">
      <p className="section-label">{t('call.reply')}</p>
      <p className={text.length > LONG_REPLY_LENGTH ? 'reply-text long' : 'reply-text'}>{text}</p>
    </div>
  );
}

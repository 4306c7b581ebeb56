import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui';
import { TextField, type TextFieldProps } from '../ui/TextField';

export function PasswordField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      icon="key-outline"
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      trailing={
        <IconButton
          variant="plain"
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={t(isShown ? 'password.hide' : 'password.show')}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}

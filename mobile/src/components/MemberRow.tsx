import type { User } from '@fullspin/contract/profiles';
import type { ReactElement } from 'react';

import { useAppNavigation } from '../hooks/useAppNavigation';
import Avatar from './Avatar';
import ListRow, { type ListRowProps } from './ListRow';

interface Props extends Partial<ListRowProps> {
  user: User;
}

/** Opens the user's profile unless `onPress` is given. */
const MemberRow = ({ user, onPress, ...rowProps }: Props): ReactElement => {
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={user.handle}
      titleLineCount={1}
      subtitle={user.displayName}
      onPress={
        onPress ?? (() => navigation.navigate('User', { userId: user.id }))
      }
      {...rowProps}
    />
  );
};

export default MemberRow;

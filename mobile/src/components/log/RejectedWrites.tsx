import type { ReactElement } from 'react';

import { useAppSelector } from '../../hooks/useAppStore';
import { getOperationAlbum } from '../../redux/outbox/operations';
import { selectRejectedWrites } from '../../redux/outbox/outboxSlice';
import RejectedWriteCard from './RejectedWriteCard';

interface Props {
  /** Limits the list to one album. */
  albumId?: string;
}

const RejectedWrites = ({ albumId }: Props): ReactElement => {
  const writes = useAppSelector(selectRejectedWrites).filter(
    ({ operation }) => !albumId || getOperationAlbum(operation).id === albumId,
  );
  return (
    <>
      {writes.map(write => (
        <RejectedWriteCard key={write.id} write={write} />
      ))}
    </>
  );
};

export default RejectedWrites;

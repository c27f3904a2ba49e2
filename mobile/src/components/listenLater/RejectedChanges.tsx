import type { ReactElement } from 'react';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectRejectedWrites } from '../../redux/outbox/outboxSlice';
import RejectedWriteCard from '../log/RejectedWriteCard';

const RejectedChanges = (): ReactElement[] =>
  useAppSelector(selectRejectedWrites)
    .filter(({ operation }) => 'item' in operation)
    .map(write => <RejectedWriteCard key={write.id} write={write} />);

export default RejectedChanges;

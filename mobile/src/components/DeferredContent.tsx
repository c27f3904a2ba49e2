import type { PropsWithChildren, ReactNode } from 'react';

import { useHasPainted } from '../hooks/useHasPainted';

/** Mounts its children after the first frame. Whatever is laid out below them must be deferred too, or it would jump. */
const DeferredContent = ({ children }: PropsWithChildren): ReactNode =>
  useHasPainted() ? children : null;

export default DeferredContent;

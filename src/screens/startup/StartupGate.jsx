import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { startApp } from '../../operations/startApp';
import RecoveryScreen from './RecoveryScreen';

const FAILURE_TEXTS = {
  failed: {
    title: "Couldn't open your information",
    message:
      'Nothing has been deleted. If this keeps happening, restart your phone and check that it has free space.',
  },
  deletionFailed: {
    title: "Couldn't finish deleting",
    message:
      'You asked to delete all data, and some may be left. If this keeps happening, restart your phone and check that it has free space.',
  },
  newerSchema: {
    title: 'Please update Memory Porch',
    message:
      'Your information was saved by a newer version of the app. It is all still here, and will open after you update.',
  },
};

/** Renders `children` once the database is open and migrated. */
const StartupGate = ({ children }) => {
  const dispatch = useDispatch();
  const [status, setStatus] = useState('starting');

  useEffect(() => {
    if (status === 'starting') {
      dispatch(startApp()).then(setStatus);
    }
  }, [dispatch, status]);

  if (status === 'starting') {
    return null;
  }
  if (status === 'ready') {
    return children;
  }
  return (
    <RecoveryScreen
      {...FAILURE_TEXTS[status]}
      onRetry={() => setStatus('starting')}
    />
  );
};

export default StartupGate;

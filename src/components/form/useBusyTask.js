import { useRef, useState } from 'react';
import { useForm } from 'react-final-form';

/** Runs a field's slow work, such as a photo import. See `useEditor`. */
export const useBusyTask = () => {
  const form = useForm();
  const [isTaskRunning, setIsTaskRunning] = useState(false);
  const taskPromiseRef = useRef(null);

  const runBusyTask = task => {
    setIsTaskRunning(true);
    taskPromiseRef.current = task().finally(() => setIsTaskRunning(false));
    return taskPromiseRef.current;
  };

  /** Resolves whether the running task changed the form. A failed one does not. */
  const waitForTaskChange = async () => {
    const { values } = form.getState();
    await taskPromiseRef.current;
    return form.getState().values !== values;
  };

  return { isTaskRunning, runBusyTask, waitForTaskChange };
};

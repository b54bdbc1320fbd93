import {useEffect, useEffectEvent} from 'react';

/** Calls the latest `listener` for each `eventName` of an EventEmitter while mounted. */
export function useEventListener(emitter, eventName, listener) {
  const handleEvent = useEffectEvent(listener);

  useEffect(() => {
    const forwardEvent = payload => handleEvent(payload);
    emitter.on(eventName, forwardEvent);
    return () => {
      emitter.off(eventName, forwardEvent);
    };
  }, [emitter, eventName]);
}

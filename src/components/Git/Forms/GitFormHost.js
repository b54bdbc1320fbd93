import {useState} from 'react';
import {createLazyComponent} from 'common/Lazy/createLazyComponent';
import {useEventListener} from 'hooks/useEventListener';
import {useServices} from 'hooks/useServices';

const RequestedForm = createLazyComponent(
  () => import('./RequestedForm'),
  'RequestedForm',
  {fallback: null},
);

/** Shows the dialogs that `requestForm` asks for, the latest on top. Their code loads with the first. */
export const GitFormHost = () => {
  const [requests, setRequests] = useState([]);
  useEventListener(useServices().events, 'gitFormRequested', request =>
    setRequests(previous => [...previous, request]),
  );

  const finishRequest = (request, values) => {
    setRequests(previous => previous.filter(other => other !== request));
    request.resolve(values);
  };

  return requests.map(request => (
    <RequestedForm
      key={request.id}
      request={request}
      onFinish={values => finishRequest(request, values)}
    />
  ));
};

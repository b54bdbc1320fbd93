import {useState} from 'react';
import {AuthorDialog} from './AuthorForm';
import {BranchDialog} from './BranchDialog';
import {CloneDialog} from './CloneDialog';
import {OriginDialog} from './OriginDialog';
import {TokenDialog} from './TokenDialog';

const DIALOGS = {
  author: AuthorDialog,
  branch: BranchDialog,
  clone: CloneDialog,
  origin: OriginDialog,
  token: TokenDialog,
};

/** Calls `onFinish` with the submitted values, or null, once the dialog is gone. */
export const RequestedForm = ({request: {type, props}, onFinish}) => {
  const [answer, setAnswer] = useState(null);
  const FormComponent = DIALOGS[type];
  // The first answer counts, since a dialog may close itself after submitting.
  const submitValues = values => setAnswer(previous => previous ?? {values});
  return (
    <FormComponent
      {...props}
      isVisible={!answer}
      onSubmit={submitValues}
      onClose={() => submitValues(null)}
      onHidden={() => onFinish(answer.values)}
    />
  );
};

import {Banner} from 'common/Banner/Banner';
import {Dialog} from 'common/Dialog/Dialog';
import {getErrorMessage} from 'localization/i18n';
import {useStyles} from '../styles';

/** Shows why a form's submission failed. */
export const FormError = ({error}) => {
  const styles = useStyles();
  return (
    error && (
      <Banner
        tone="danger"
        message={getErrorMessage(error)}
        style={styles.formError}
      />
    )
  );
};

/** A Dialog around the fields of `form`, a result of `useForm`. */
export const FormDialog = ({form, submitLabel, children, ...dialogProps}) => (
  <Dialog
    actions={[
      {
        label: submitLabel,
        variant: 'primary',
        isBusy: form.isBusy,
        onPress: form.submit,
      },
    ]}
    {...dialogProps}>
    <FormError error={form.submitError} />
    {children}
  </Dialog>
);

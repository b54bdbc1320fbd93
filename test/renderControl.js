import {render} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {ServicesContext} from 'hooks/useServices';
import {i18n} from 'localization/i18n';

/** Renders one shared control with the app's strings and the given `services`. */
export function renderControl(element, services = {}) {
  return render(
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={services}>{element}</ServicesContext>
    </I18nextProvider>,
  );
}

import {useDispatch} from 'react-redux';
import {Touchable} from 'common/Touchable/Touchable';
import {fileOpenRequested} from 'store/tabs/tabsSlice';
import {formatLocation} from './formatLocation';

/** A control that opens `location`, a `{path, line}`, in the editor. */
export const LocationLink = ({
  location,
  label = formatLocation(location),
  ...touchableProps
}) => {
  const dispatch = useDispatch();
  const {path, line} = location;
  return (
    <Touchable
      role="link"
      label={label}
      onPress={() => dispatch(fileOpenRequested({path, line}))}
      {...touchableProps}
    />
  );
};

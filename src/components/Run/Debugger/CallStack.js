import {ScrollView} from 'react-native';
import {useSelector} from 'react-redux';
import {selectLatestPause} from 'store/run/runSelectors';
import {FrameRow} from '../FrameRow';

export const CallStack = () => (
  <ScrollView>
    {useSelector(selectLatestPause)?.frames.map((frame, index) => (
      <FrameRow key={index} frame={frame} />
    ))}
  </ScrollView>
);

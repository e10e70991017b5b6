import Svg, { G, Path } from 'react-native-svg';
import { PICTOGRAM_GRID } from '../constants/pictograms';

const Pictogram = ({ drawing: { solids, trunk, limbs, lines }, size, color }) => (
  <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${PICTOGRAM_GRID} ${PICTOGRAM_GRID}`}>
    <Path d={solids} fill={color} fillRule="evenodd" />
    <G fill="none" stroke={color} strokeLinecap="round" strokeLinejoin="round">
      <Path d={trunk} strokeWidth={7} />
      <Path d={limbs} strokeWidth={4.5} />
      <Path d={lines} strokeWidth={2.4} />
    </G>
  </Svg>
);

export default Pictogram;

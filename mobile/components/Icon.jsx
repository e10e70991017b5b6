import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import GLYPHS from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { PICTOGRAMS } from '../constants/pictograms';
import { useTheme } from '../context/ThemeContext';
import Pictogram from './Pictogram';

/** `name` is one of the pictograms, or of the Material Design icons. */
const Icon = ({ name, size = 20, tone = 'accent' }) => {
  const color = useTheme()[tone];
  if (name in PICTOGRAMS) return <Pictogram drawing={PICTOGRAMS[name]} size={size} color={color} />;
  // A release keeps only the icons whose names are written out in the source.
  if (!(name in GLYPHS)) console.error(`No icon is named "${name}" in this build.`);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
};

export default Icon;

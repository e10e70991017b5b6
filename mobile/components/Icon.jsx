import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useTheme } from '../context/ThemeContext';

const Icon = ({ name, size = 20, tone = 'accent' }) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={size}
    color={useTheme()[tone]}
    style={{ width: size, height: size, lineHeight: size }}
  />
);

export default Icon;

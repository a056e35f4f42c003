import { useAppearance } from '../context/AppearanceContext';

/** Hides `children` when large text needs their space. */
const Decoration = ({ children }) => !useAppearance().isStacked && children;

export default Decoration;

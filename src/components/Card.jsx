import { View } from 'react-native';
import { useCardEdgeStyle } from '../hooks/useCardEdgeStyle';

const Card = ({ isMuted = false, className = '', ...viewProps }) => {
  const edgeStyle = useCardEdgeStyle();

  return (
    <View
      className={`rounded-3xl ${isMuted ? 'bg-surface-muted' : 'bg-surface'} ${className}`}
      style={edgeStyle}
      {...viewProps}
    />
  );
};

export default Card;

import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { useAppearance } from '../../../context/AppearanceContext';
import {
  calculateAreaPoints,
  calculatePoints,
  calculateScoreY,
  formatPoints,
} from '../chartGeometry';

const POINT_RADIUS = 4.5;
const LATEST_POINT_RADIUS = 8;

/** `verticalInset` is the space above the top grid line and below the bottom one. */
const ScorePlot = ({
  dailyScores,
  startDate,
  gridScores,
  accent,
  width,
  height,
  verticalInset,
}) => {
  const { colors, isHighContrast } = useAppearance();
  const bounds = {
    left: LATEST_POINT_RADIUS,
    right: width - LATEST_POINT_RADIUS,
    top: verticalInset,
    bottom: height - verticalInset,
  };
  const points = calculatePoints(dailyScores, startDate, bounds);

  return (
    <Svg width={width} height={height}>
      {gridScores.map(score => (
        <Line
          key={score}
          x1={0}
          x2={width}
          y1={calculateScoreY(score, bounds)}
          y2={calculateScoreY(score, bounds)}
          stroke={isHighContrast ? colors.outline : colors.track}
          strokeWidth={1.5}
        />
      ))}
      <Polygon
        points={formatPoints(calculateAreaPoints(points, bounds))}
        fill={colors[accent]}
        fillOpacity={0.1}
      />
      <Polyline
        points={formatPoints(points)}
        fill="none"
        stroke={colors[accent]}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      {points.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={index === points.length - 1 ? LATEST_POINT_RADIUS : POINT_RADIUS}
          fill={colors[accent]}
        />
      ))}
    </Svg>
  );
};

export default ScorePlot;

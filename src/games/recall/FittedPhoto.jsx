import Photo from '../../components/Photo';

/** The whole photo, portrait or landscape, as large as `maxWidth` and `maxHeight` allow. */
const FittedPhoto = ({ aspectRatio, maxWidth, maxHeight, ...photoProps }) => {
  const width = Math.min(maxWidth, maxHeight * aspectRatio);

  return (
    <Photo
      width={width}
      height={width / aspectRatio}
      borderRadius={10}
      {...photoProps}
    />
  );
};

export default FittedPhoto;

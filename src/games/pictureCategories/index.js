import accessories from './accessories';
import bakery from './bakery';
import birds from './birds';
import clothes from './clothes';
import farmAnimals from './farmAnimals';
import forestAnimals from './forestAnimals';
import fruit from './fruit';
import furnishings from './furnishings';
import hobbies from './hobbies';
import housewares from './housewares';
import instruments from './instruments';
import meals from './meals';
import office from './office';
import plants from './plants';
import seaLife from './seaLife';
import sky from './sky';
import smallAnimals from './smallAnimals';
import sports from './sports';
import tools from './tools';
import treats from './treats';
import vegetables from './vegetables';
import vehicles from './vehicles';
import zooAnimals from './zooAnimals';

/**
 * Each category maps at least eight names to SVG components, enough for the
 * largest Memory Match deal. A name is unique across all categories.
 */
export const PICTURE_CATEGORIES = {
  accessories,
  bakery,
  birds,
  clothes,
  farmAnimals,
  forestAnimals,
  fruit,
  furnishings,
  hobbies,
  housewares,
  instruments,
  meals,
  office,
  plants,
  seaLife,
  sky,
  smallAnimals,
  sports,
  tools,
  treats,
  vegetables,
  vehicles,
  zooAnimals,
};

export const PICTURES_BY_NAME = Object.assign(
  {},
  ...Object.values(PICTURE_CATEGORIES),
);

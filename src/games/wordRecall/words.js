/** Concrete, familiar nouns. Eight letters is the most that fits a button. */
export const WORDS = `
  Acorn Almond Anchor Apple Apricot Apron Attic Bagel Bakery Balloon Bamboo
  Banana Banjo Barn Barrel Basket Beach Bead Beaver Bell Belt Bench Berry
  Bicycle Biscuit Blanket Blossom Boat Bonnet Book Boot Bottle Bouquet Bowl
  Bracelet Branch Bread Brick Bridge Broom Brush Bubble Bucket Butter Button
  Cabbage Cabin Cactus Cake Calendar Camel Camera Canary Candle Candy Canoe
  Canyon Carpet Carrot Castle Celery Cereal Chair Chalk Cheese Cherry Chimney
  Cinnamon Circus Clock Cloud Clover Coat Cocoa Coconut Coffee Coin Collar
  Comb Compass Cookie Corn Cottage Cotton Cradle Crayon Cream Crown Cupcake
  Curtain Cushion Daisy Deer Desk Diamond Doll Dolphin Donkey Door Dove Drawer
  Dress Drum Duck Eagle Easel Elephant Envelope Farm Feather Fence Fern Ferry
  Field Flag Flower Flute Forest Fork Fountain Frog Garden Gate Giraffe Globe
  Glove Goat Goose Grape Grass Guitar Hammock Harbor Harp Hat Hill Honey Horse
  House Island Ivy Jacket Jam Jar Kettle Key Kitchen Kite Kitten Ladder
  Ladybug Lake Lamb Lamp Lantern Leaf Lemon Letter Lettuce Library Lilac Lily
  Lion Locket Magnet Mailbox Mango Map Maple Marble Meadow Melon Milk Mirror
  Mitten Moon Mountain Muffin Mug Napkin Necklace Nest Noodle Oak Oatmeal
  Ocean Olive Onion Orange Orchard Otter Oven Owl Paint Palace Pancake Panda
  Paper Park Parrot Pasta Peach Peacock Peanut Pear Pearl Pebble Pencil
  Penguin Pepper Piano Pickle Picnic Pie Pillow Pine Pitcher Plate Plum Pocket
  Pond Pony Popcorn Porch Postcard Potato Pretzel Pudding Pumpkin Puppet Puppy
  Puzzle Quilt Rabbit Radio Rainbow Raisin Ribbon Rice Ring River Robin Roof
  Rooster Rope Rose Ruler Saddle Sailboat Salad Sandal Sandwich Saucer Scarf
  School Seed Sheep Shelf Shell Shirt Shoe Shovel Sled Slipper Snow Soap Sock
  Sofa Soup Sparrow Spinach Sponge Spoon Squirrel Stamp Star Statue Stool
  Stove Sugar Suitcase Sunset Swan Sweater Swing Table Teapot Tent Thimble
  Thread Ticket Tiger Toast Tomato Towel Tower Tractor Train Tray Tree Trumpet
  Tulip Turtle Umbrella Valley Vase Velvet Village Violin Waffle Wagon Wallet
  Walnut Watch Whale Wheat Wheel Whistle Willow Windmill Window Wool Yarn
  Zebra Zipper
`
  .trim()
  .split(/\s+/);

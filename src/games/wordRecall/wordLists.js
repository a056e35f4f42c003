// A word has at most seven letters, so that three columns of choices fit a
// phone at large text. No two words of a list are synonyms or look alike.
const WORDS_BY_LIST_NAME = {
  'At the market': `
    Aisle Apples Bacon Basket Bread Butter Carrots Cashier
    Cereal Cheese Coffee Coupon Eggs Flour Grapes Honey
    Lemons Lettuce Milk Onions Pickles Receipt Scale Yogurt`,
  'In the garden': `
    Aster Bench Bulb Compost Daisy Fence Fern Gate
    Gloves Hedge Ivy Ladybug Lilac Mulch Pansy Rake
    Rose Seeds Snail Tomato Trellis Trowel Tulip Worm`,
  'In the kitchen': `
    Apron Blender Bowl Counter Cup Faucet Fork Freezer
    Funnel Grater Jar Kettle Knife Ladle Napkin Oven
    Pantry Plate Recipe Sink Skillet Spoon Toaster Whisk`,
  'At the beach': `
    Boat Breeze Bucket Cooler Crab Dolphin Dune Gull
    Hat Island Kite Lotion Palm Pebble Pier Raft
    Sand Seaweed Shell Shovel Sunset Surfer Towel Wave`,
  'On the farm': `
    Barn Boots Calf Corn Donkey Duck Field Goat
    Goose Hay Horse Lamb Milk Orchard Pig Plow
    Pond Pumpkin Rooster Saddle Silo Tractor Wagon Wheat`,
  'On a picnic': `
    Ants Basket Berries Brownie Chicken Chips Cider Clouds
    Grass Ham Ice Ketchup Lake Melon Mustard Napkins
    Olives Peaches Pie Quilt Rolls Salad Shade Thermos`,
  'In the workshop': `
    Anvil Bench Bolt Brush Chisel Clamp Drill Glue
    Goggles Hammer Hinge Ladder Level Lumber Magnet Nail
    Paint Pliers Ruler Saw Screw Tape Wire Wrench`,
  'At the sewing table': `
    Bobbin Button Chalk Collar Cotton Cuff Denim Elastic
    Hem Lace Needle Pattern Pins Pleat Pocket Quilt
    Ribbon Seam Silk Sleeve Thimble Thread Velvet Zipper`,
  'On a train trip': `
    Aisle Bridge Caboose Clock Coffee Dinner Engine Journal
    Luggage Map Pillow Porter Prairie River Seat Signal
    Station Steam Ticket Track Tunnel Village Whistle Window`,
  'At a concert': `
    Balcony Banjo Baton Cello Choir Curtain Drum Duet
    Encore Flute Guitar Harp Melody Oboe Organ Piano
    Program Stage Tenor Ticket Trumpet Usher Violin Waltz`,
  'In the woods': `
    Acorn Bark Beaver Birch Boulder Cabin Cedar Creek
    Deer Fern Fox Leaf Log Maple Moss Nest
    Owl Pine Rabbit Raccoon Roots Stump Trail Twig`,
  'At a wedding': `
    Aisle Album Bells Bouquet Bride Cake Candles Chapel
    Cousin Dance Family Gifts Gown Guests Kiss Music
    Pearls Ribbon Ring Speech Toast Tuxedo Veil Vows`,
  'On baking day': `
    Almonds Apron Batter Biscuit Cocoa Cookies Cream Crust
    Eggs Flour Ginger Icing Loaf Mixer Muffin Nutmeg
    Oats Oven Raisins Salt Sugar Timer Vanilla Yeast`,
  'At the ballpark': `
    Anthem Bat Bunt Catcher Cheer Coach Diamond Dugout
    Fans Flag Glove Helmet Inning Jersey Mascot Mound
    Organ Peanuts Popcorn Score Soda Strike Ticket Umpire`,
  'On a winter day': `
    Blanket Boots Chimney Coat Cocoa Fire Frost Holly
    Icicle Lantern Mittens Moon Pine Plow Puzzle Scarf
    Shovel Skates Sled Snowman Soup Stove Sweater Wind`,
  'On Main Street': `
    Awning Bakery Bank Barber Bicycle Bus Church Corner
    Dentist Diner Florist Hotel Hydrant Jeweler Library Mailbox
    Museum Park Pigeon School Statue Tailor Taxi Theater`,
  'In the living room': `
    Album Books Candle Carpet Clock Curtain Cushion Fern
    Globe Kitten Lamp Mantel Mirror Phone Piano Puzzle
    Quilt Radio Rocker Shelf Sofa Table Vase Window`,
  'On a camping trip': `
    Axe Beans Canoe Canteen Compass Cot Eagle Fire
    Guitar Hammock Hike Kettle Lantern Map Matches Moose
    Ranger River Rope Smoke Stars Stories Tent Trout`,
  'At the harbor': `
    Anchor Barrel Buoy Captain Cargo Crane Dock Ferry
    Flag Fog Horn Knot Lobster Mast Net Oar
    Oyster Pelican Rudder Sailor Seal Tide Tugboat Whale`,
  'In the classroom': `
    Atlas Bell Chalk Clock Crayon Desk Diploma Easel
    Eraser Globe History Ink Lesson Locker Lunch Paper
    Pencil Poem Quiz Recess Ruler Science Stapler Teacher`,
  'At the county fair': `
    Balloon Band Booth Candy Clown Fiddle Fudge Hayride
    Jam Juggler Magic Parade Piglet Pony Pretzel Prize
    Quilt Raffle Ribbon Rodeo Sheep Tent Tractor Wagon`,
  'In the closet': `
    Belt Blouse Boots Brooch Dress Gloves Hanger Hat
    Jacket Jeans Mirror Necktie Pajamas Purse Robe Sandals
    Scarf Shelf Skirt Socks Suit Sweater Vest Wallet`,
  'At the diner': `
    Bacon Booth Burger Check Chili Coffee Cook Fries
    Gravy Grill Juice Jukebox Ketchup Menu Omelet Pepper
    Pie Steak Stool Straw Sundae Syrup Toast Waffle`,
  'On a road trip': `
    Bridge Camera Canyon Desert Detour Diner Engine Exit
    Forest Gas Highway Horn Keys Map Motel Radio
    Ranch Sign Snacks Sunrise Tire Toll Truck Valley`,
  'At the bird feeder': `
    Beak Branch Canary Crow Dove Egg Feather Finch
    Flock Lark Magpie Nectar Nest Oriole Peanut Perch
    Robin Seeds Song Sparrow Thrush Water Wings Wren`,
  'At the zoo': `
    Bamboo Bear Bison Camel Cheetah Cub Giraffe Gorilla
    Hippo Keeper Koala Lion Llama Ostrich Otter Panda
    Parrot Peacock Penguin Rhino Tiger Turtle Walrus Zebra`,
  'At the theater': `
    Actor Aisle Balcony Ballet Chorus Comedy Costume Curtain
    Dancer Encore Hero Lights Lobby Makeup Mask Matinee
    Opera Poster Scenery Script Stage Ticket Usher Wig`,
  'At the writing desk': `
    Address Blotter Chair Clip Diary Drawer Eraser Folder
    Glasses Ink Lamp Letter Mug Novel Paper Parcel
    Pen Photo Poem Ribbon Ruler Stamp Tape Wax`,
  'By the lake': `
    Bait Beaver Breeze Cabin Canoe Cattail Dock Ducks
    Frog Heron Island Lily Loon Minnow Mist Paddle
    Picnic Rod Stones Sunset Swan Trout Turtle Willow`,
  'At Sunday dinner': `
    Aunt Beans Biscuit Butter Candles Carrots Chairs China
    Cobbler Coffee Cousins Gravy Ham Jokes Napkins Nephew
    Peas Pitcher Potato Salad Silver Squash Stories Turkey`,
};

export const WORD_LISTS = Object.entries(WORDS_BY_LIST_NAME).map(
  ([name, words]) => ({ name, words: words.trim().split(/\s+/) }),
);

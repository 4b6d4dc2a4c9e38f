import { foodTypeNamed } from '../foodTypes';

/** Types, the forms a name may take, and one word for each place. All of it is invented. */
const kitchens = `
italian | Trattoria %, Osteria %, % Pasta Bar, Cucina %, % |
  Lucciola, Nonna Pia, Due Fichi, Salvia, Il Merlo, Briciola, Zafferano, Ortica, Bellavia,
  Tre Ponti, Rosmarino, Girasole, Mestolo, Zia Nina, Castagna, Volpina, Papavero, Fiammetta,
  Rondine, Melograno, Sottovoce, Il Gufo, Nocciola, Brezza, Mattarello, Carciofo, Lanterna,
  Piccolo Faro, Scirocco, Vecchio Mulino, Pettirosso, Ginestra, Da Ottavio, Mezzaluna;
pizza | % Pizza, % Pizzeria, % Pie Shop, % Wood Fired |
  Ember, Crooked Crust, Vesper, Flour Moon, Red Peel, Half Past, Blister, Tin Roof, Ninth Slice,
  Little Furnace, Uncle Enzo’s, Hot Honey, Square Deal, Leopard Spot, Rosie’s, Slow Rise,
  Brick & Basil, Big Wheel, Semolina, Night Oven, Fold, Two Cousins, Char, Red Gingham,
  Dough Street, Paper Plate, Sal & Dee’s, Ash Alley, Corner Piece, Firefly, Long Ferment;
mexican | Cantina %, % Cocina, Casa %, % |
  Colibrí, La Milpa, Dos Lunas, El Farolero, Cempasúchil, Tía Chelo, Nopalera, Mar y Maíz,
  Piloncillo, Jacaranda, El Metate, Hoja Santa, Papalote, Doña Lupe, Tecolote, Barro Negro,
  La Sirena, Epazote, Cielito, Guajillo, El Zócalo, Maguey Azul, Lotería, Chapulín;
taco mexican | Taquería %, Tacos %, % Taco Stand |
  El Relámpago, La Güera, Trompo Rojo, Don Chuy, Limoncito, Tres Comales, El Primo, La Esquina,
  Medianoche, El Gallito, Los Cuates, Salsa Brava, La Flaca, El Cometa, Rabanito, Mi Barrio;
chinese | %, % Kitchen, % Sichuan, % Garden |
  Jade Heron, Red Lantern, Plum Pavilion, Lucky Carp, Pepper Gate, Auntie Mei’s, Bamboo Bridge,
  Copper Wok, Moon Gate, Silver Ginkgo, Old Chengdu, Peony Court, Five Spice, West Lake,
  Golden Magpie, Clay Pot, Uncle Lau’s, Spring Onion, Osmanthus, Tiger Hill, Chilli Oil,
  Persimmon, Nine Dragons, Blue Willow, Scholar’s Rock, Winter Melon;
dim_sum chinese | % Dim Sum, % Tea House |
  Pearl Terrace, Eight Baskets, Morning Crane, Harbour Palace, Jasmine Trolley, Lychee Hall;
dumpling | % Dumplings, % Dumpling House |
  Eighteen Folds, Little Cloud, Steam Alley, Pleat, Nai Nai’s, Black Vinegar, Crescent, Plump;
japanese | Izakaya %, % Shokudo, % |
  Komorebi, Tanuki, Hotaru, Yuzuya, Kitsune, Engawa, Noren, Suzume, Irori, Momiji, Kotatsu, Tombo;
sushi japanese | Sushi %, % Hand Rolls, % Omakase |
  Shiokaze, Nami, Aoi, Tsukimi, Minato, Kaede, Isaribi, Hinoki, Kamome, Sango, Asahi Maru,
  Shiso, Kohaku, Umineko, Nagisa, Wakaba, Ginrin, Oshio;
ramen | % Ramen, % Noodle Bar |
  Lantern, Midnight Fox, Kumo, Slow Broth, Kaminari, Paper Crane, Daruma, Last Train, Soft Egg,
  Yuge, Black Garlic, Eight Stools, Kaedama, Snow Monkey;
thai | % Thai, % Thai Kitchen, % |
  Holy Basil, Baan Suan, Soi Nine, Green Mango, Galangal, Little Elephant, Mae Noi, Tamarind Leaf,
  Long Tail, Bird’s Eye, Pandan, Night Bazaar, Mortar & Lime, Sabai, Khao Hom, Pomelo, Rim Nam,
  Butterfly Pea, Lanna House, Sticky Rice, Talat Noi, Coconut Grove;
indian | %, % Tandoor, % Curry House |
  Saffron Door, Monsoon, Cardamom Club, Peacock Lane, Marigold, Two Tiffins, Nilgiri, Amber Fort,
  Gulmohar, Malabar Mail, Curry Leaf, Dadi’s, Brass Thali, Jaggery, Pink City, Mango Court,
  Tadka, Backwater, Clove Street, Neem Tree, Chandni, Kokum;
hamburger | % Burgers, % Burger Bar, % Smash Shack |
  Griddle & Co., Big Marlow’s, Double Stack, Patty Wagon, Sesame Social, Hot Iron, Juniper,
  Corner Booth, Two Napkins, Lacy Edge, Buckshot, Red Basket, Hank’s, Flat Top, Extra Pickles,
  Roadrunner, Butter Bun, Tailgate, Good Times, Loretta’s, Short Order, Full Tilt;
american | % Tavern, % Kitchen, % Supper Club |
  Larkspur, Old Foundry, Hearthstone, Wren & Barrel, Millrace, Porchlight, Fieldhouse, Goldenrod,
  Union Hall, Cast Iron, Blackbird Lane, Homestead, Switchyard, Sycamore, Tallgrass, Lamplighter,
  Copper Kettle, Fox & Furrow;
diner american | % Diner, % Luncheonette |
  Night Owl, Silver Comet, Dot’s, Blue Plate, Starlite, Mile Marker, Chrome Kettle, Vera’s;
korean | % Korean Kitchen, % Pocha, % |
  Halmoni, Stone Bowl, Dalbit, Namsan, Onggi, Maru, Perilla, Banchan Club, Hanok, Bomnal, Imo’s, Kkachi;
korean_barbecue korean | % Korean BBQ | Sootbul, Iron Pine, Hwaro, Seoul Embers;
vietnamese | Phở %, Bánh Mì %, Quán % |
  Sông Xanh, Bà Năm, Hoa Mai, Cô Ba, Sen Vàng, Hội An, Tre Làng, Chú Tư, Mưa Chiều, Bến Nhỏ,
  Trăng Non, Gió Biển, Lá Chuối, Đèn Lồng, Nắng Mai, Hẻm Chín;
mediterranean | % Table, % Mezze, % |
  Olive & Ash, Fig Tree, Salt Road, Lemon Grove, Caper, Terracotta, Mistral, Amphora, Wild Fennel,
  Carob, White Sail, Bay Laurel;
greek | % Taverna, % Souvlaki |
  Meltemi, Yiayia’s, Kyma, Blue Shutter, Thymari, Parea, Limani, Rigani, Avli, Glaros;
lebanese middle_eastern | % Grill, % Lebanese Kitchen |
  Cedar House, Sumac, Teta’s, Pomegranate, Orange Blossom, Byblos Steps, Seven Spice, Zaytoun;
falafel | % Falafel | Golden Chickpea, Yalla, Pocket, Green Tahini;
french | Bistro %, Brasserie %, % |
  Margaux, Le Héron, Colette, Petit Four, L’Ardoise, Mirabelle, Chez Odile, La Cigale, Beurre Noisette,
  Le Hibou, Coquelicot, Quai Neuf;
tapas spanish | Bar %, % Tapas |
  Azafrán, La Sardina, Pimentón, Sobremesa, El Porrón, Almendra, Triana, La Tertulia;
seafood | % Fish House, % Oyster Room |
  Low Tide, Salty Gull, Pier Nine, Driftwood, The Dory, Lighthouse, Brine, Slack Water, Net Loft,
  Foghorn, Sandpiper, Old Trawler;
steak_house | % Steakhouse, % Chophouse |
  Ironwood, Brannock’s, The Drover, Cinder, Stockyard Hall, Marrow, Longhorn Gate, Tallow, Whitlock’s, Oxbow;
barbecue | % Barbecue, % Smokehouse |
  Hickory Hollow, Slow Joe’s, Burnt Ends, Woodpile, Smoke Ring, Post Oak, Big Earl’s, Butcher Paper, Red Barn;
peruvian | Cevichería %, % Rotisserie |
  Ají Amarillo, La Garúa, Inti, Costa Verde, Barranco, Rocoto, Lúcuma, El Cóndor;
ethiopian african | %, % Injera House | Blue Nile Table, Mesob, Entoto, Teff & Honey, Jebena, Gursha;
vegan vegetarian | % Plant Kitchen, % Canteen |
  Sprout, Wild Radish, Kind Plate, Nettle, Good Roots, Tender Shoot, Moss, Pulse, Dandelion, Green Thumb;
vegetarian | %, % Garden Room | Allotment, Beet & Barley, Sorrel, Glasshouse, Sweet Pea, Lovage;
halal pakistani | %, % Grill | Lahore Gate, Karahi Corner, Shalimar Nights, Khyber Road, Hunza, Anarkali;
breakfast brunch | % Breakfast Club, % Pancake House, % |
  Sunny Side, Early Bird, Maple & Rye, Short Stack, Butter Dish, Lazy Sunday, Good Yolk, Marmalade,
  Rise & Dine, First Light, Toast Rack, Sleepyhead;
sandwich | % Deli, % Sandwiches, % Subs |
  Rye Society, Pickle Jar, Hero’s, Crumb, Long Lunch, Mustard Seed, Wax Paper, Morty’s, Two Hands,
  Lunch Pail, Poppy Seed, Stacked, Counter Culture, Heel & Crust, Toothpick, Noon Whistle;
coffee cafe | % Coffee, Café % |
  Paper Moon, Slow Pour, Kettle, Magpie, Third Rail, Daybreak, Inkwell, Foxglove, Bloom, Window Seat,
  Small Hours, Tamper, Postcard, Bicycle Bell`;

const chains = `
hamburger | Rocket Patty | 9;
chicken | Cluck Junction | 7;
pizza | Presto Slice | 6;
burrito mexican | Burrito Bandit | 6;
sandwich | Torpedo Subs | 8;
chinese | Wok Dash | 4`;

const rowsOf = (table: string) =>
  table.split(';').map(row => row.split('|').map(cell => cell.trim()));

const listIn = (cell = '') => cell.split(/,\s+/);

const typesIn = (cell = '') =>
  cell.split(' ').flatMap(word => foodTypeNamed(word) ?? []);

export const sampleKitchens = rowsOf(kitchens).map(([types, forms, words]) => ({
  types: typesIn(types),
  forms: listIn(forms),
  words: listIn(words),
}));

export const sampleChains = rowsOf(chains).map(
  ([types, name = '', branches]) => ({
    types: typesIn(`fast_food ${types}`),
    name,
    branches: Number(branches),
  }),
);

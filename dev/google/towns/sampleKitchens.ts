import { foodTypeNamed } from '../foodTypes';

/** Each kitchen's places are named by putting one of its words into one of its forms. All are fictional. */
const kitchens: [types: string, count: number, words: string, forms: string][] = [
  ['italian', 44, 'Lucciola, Nonna Pia, Due Fichi, Salvia, Il Merlo, Briciola, Zafferano, Ortica, Bellavia, Tre Ponti, Rosmarino, Girasole', 'Trattoria %, Osteria %, % Pasta Bar, Cucina %'],
  ['pizza', 36, 'Ember, Crooked Crust, Vesper, Flour Moon, Red Peel, Half Past, Blister, Tin Roof, Ninth Slice, Little Furnace', '% Pizza, % Pizzeria, % Pie Shop, % Wood Fired'],
  ['mexican', 26, 'Colibrí, La Milpa, Dos Lunas, El Farolero, Cempasúchil, Tía Chelo, Nopalera, Mar y Maíz, Piloncillo', 'Cantina %, % Cocina, Casa %'],
  ['taco mexican', 18, 'El Relámpago, La Güera, Trompo Rojo, Don Chuy, Limoncito, Tres Comales', 'Taquería %, Tacos %, % Taco Stand'],
  ['chinese', 28, 'Jade Heron, Red Lantern, Plum Pavilion, Lucky Carp, Pepper Gate, Auntie Mei’s, Bamboo Bridge, Copper Wok', '%, % Kitchen, % Sichuan, % Garden'],
  ['dim_sum chinese', 6, 'Pearl Terrace, Eight Baskets, Morning Crane', '% Dim Sum, % Tea House'],
  ['dumpling', 8, 'Eighteen Folds, Little Cloud, Steam Alley, Pleat', '% Dumplings, % Dumpling House'],
  ['japanese', 12, 'Komorebi, Tanuki, Hotaru, Yuzuya, Kitsune, Engawa', 'Izakaya %, % Shokudo'],
  ['sushi japanese', 18, 'Shiokaze, Nami, Aoi, Tsukimi, Minato, Kaede', 'Sushi %, % Hand Rolls, % Omakase'],
  ['ramen', 14, 'Lantern, Midnight Fox, Kumo, Slow Broth, Kaminari, Paper Crane, Daruma', '% Ramen, % Noodle Bar'],
  ['thai', 24, 'Holy Basil, Baan Suan, Soi Nine, Green Mango, Galangal, Little Elephant, Mae Noi, Tamarind Leaf', '% Thai, % Thai Kitchen, % Street Food'],
  ['indian', 24, 'Saffron Door, Monsoon, Cardamom Club, Peacock Lane, Marigold, Two Tiffins, Nilgiri, Amber Fort', '%, % Tandoor, % Curry House'],
  ['hamburger', 24, 'Griddle & Co., Big Marlow’s, Double Stack, Patty Wagon, Sesame Social, Hot Iron, Juniper, Corner Booth', '% Burgers, % Burger Bar, % Smash Shack'],
  ['american', 20, 'Larkspur, Old Foundry, Hearthstone, Wren & Barrel, Millrace, Porchlight, Fieldhouse', '% Tavern, % Kitchen, % Supper Club'],
  ['diner american', 8, 'Night Owl, Silver Comet, Dot’s, Blue Plate', '% Diner, % Luncheonette'],
  ['korean', 12, 'Halmoni, Stone Bowl, Dalbit, Namsan, Onggi, Maru', '% Korean Kitchen, % Pocha'],
  ['korean_barbecue korean', 4, 'Sootbul, Iron Pine, Hwaro, Seoul Embers', '% Korean BBQ'],
  ['vietnamese', 18, 'Sông Xanh, Lotus Ferry, Bà Năm, Star Anise, Hoa Mai, Little Huế', 'Phở %, % Bánh Mì, Quán %'],
  ['mediterranean', 12, 'Olive & Ash, Fig Tree, Salt Road, Lemon Grove, Caper, Terracotta', '% Table, % Mezze'],
  ['greek', 10, 'Meltemi, Yiayia’s, Kyma, Blue Shutter, Thymari', '% Taverna, % Souvlaki'],
  ['lebanese middle_eastern', 8, 'Cedar House, Sumac, Teta’s, Pomegranate', '% Grill, % Lebanese Kitchen'],
  ['falafel', 4, 'Golden Chickpea, Yalla, Pocket, Green Tahini', '% Falafel'],
  ['french', 12, 'Margaux, Le Héron, Colette, Petit Four, L’Ardoise, Mirabelle', 'Bistro %, Brasserie %'],
  ['tapas spanish', 8, 'Azafrán, La Sardina, Pimentón, Sobremesa', 'Bar %, % Tapas'],
  ['seafood', 14, 'Low Tide, Salty Gull, Pier Nine, Driftwood, The Dory, Lighthouse, Brine', '% Fish House, % Oyster Room'],
  ['steak_house', 10, 'Ironwood, Brannock’s, The Drover, Cinder, Stockyard Hall', '% Steakhouse, % Chophouse'],
  ['barbecue', 10, 'Hickory Hollow, Slow Joe’s, Burnt Ends, Woodpile, Blue Smoke Ring', '% Barbecue, % Smokehouse'],
  ['peruvian', 8, 'Ají Amarillo, La Garúa, Inti, Costa Verde', 'Cevichería %, % Rotisserie'],
  ['ethiopian african', 6, 'Blue Nile Table, Mesob, Entoto', '%, % Injera House'],
  ['vegan vegetarian', 10, 'Sprout, Wild Radish, Kind Plate, Nettle, Good Roots', '% Plant Kitchen, % Canteen'],
  ['vegetarian', 6, 'Allotment, Beet & Barley, Sorrel', '%, % Garden Room'],
  ['halal pakistani', 6, 'Lahore Gate, Karahi Corner, Shalimar Nights', '%, % Grill'],
  ['breakfast brunch', 14, 'Sunny Side, Early Bird, Maple & Rye, Short Stack, Butter Dish, Lazy Sunday, Good Yolk', '% Breakfast Club, % Pancake House'],
  ['sandwich_shop', 18, 'Rye Society, Pickle Jar, Hero’s, Crumb, Long Lunch, Mustard Seed', '% Deli, % Sandwiches, % Subs'],
  ['coffee_shop cafe', 16, 'Paper Moon, Slow Pour, Kettle, Magpie, Third Rail, Daybreak, Inkwell, Foxglove', '% Coffee, Café %'],
];

const chains: [types: string, branches: number, name: string][] = [
  ['hamburger', 9, 'Rocket Patty'],
  ['chicken', 7, 'Cluck Junction'],
  ['pizza', 6, 'Presto Slice'],
  ['burrito mexican', 6, 'Burrito Bandit'],
  ['sandwich_shop', 8, 'Torpedo Subs'],
  ['chinese', 4, 'Wok Dash'],
];

const typesIn = (words: string) => words.split(' ').flatMap(word => foodTypeNamed(word) ?? []);

export const sampleKitchens = kitchens.map(([types, count, words, forms]) => ({
  types: typesIn(types),
  count,
  names: words
    .split(', ')
    .flatMap(word => forms.split(', ').map(form => form.replace('%', word))),
}));

export const sampleChains = chains.map(([types, branches, name]) => ({
  types: typesIn(`fast_food ${types}`),
  branches,
  name,
}));

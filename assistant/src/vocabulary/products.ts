import type { Language } from '@ama/contract';

/** Everyday goods and their brands. They tell "buy an Apple charger" from "buy Apple". */
export const PRODUCTS: Record<Language, string> = {
  en: `shoe{|s}, sneaker{|s}, boots, sandals, slippers, sock{|s}, shirt{|s}, t shirt{|s}, tee, hoodie, jacket, coat, jeans, pants, shorts, dress, hat, backpack, bag, suitcase, watch, sunglasses, glasses, leggings, jersey, underwear,
    charger, cable, headphones, earbuds, earphones, headset, speaker, laptop, computer, tablet, monitor, keyboard, mouse, tv, television, printer, router, console, controller, case, cover, power bank, batteries, adapter, graphics card, gpu, webcam, gift card, subscription,
    blender, microwave, toaster, kettle, fan, heater, fridge, vacuum, iron, pan, pot, knife, mug, bottle, lamp, bulb{|s}, chair, desk, mattress, pillow{|s}, blanket, sheets, towel{|s}, curtains, rug, drill, coffee maker,
    coffee, tea, milk, eggs, rice, beans, sugar, flour, oil, cereal, snacks, chocolate, cookies, beer, wine, soda, juice, pizza, apples, bananas, butter, cheese, protein, vitamins,
    shampoo, soap, toothpaste, toothbrush, deodorant, razor{|s}, perfume, sunscreen, lotion, makeup, lipstick, diapers, wipes, detergent, toilet paper, paper towels, trash bags, {dog|cat|pet} food, litter,
    book{|s}, notebook, pens, toy{|s}, bike, helmet, ball, yoga mat, dumbbells, tent, flowers,
    iphone, ipad, macbook, airpods, kindle, echo, alexa, xbox, playstation, nintendo, rtx, geforce, pixel, galaxy, samsung, xiaomi, motorola, sony, jbl, adidas, puma, lego, air fryer, airfryer, smartwatch, smart tv, bluetooth, usb, hdmi`,
  es: `tenis, zapato{|s}, zapatilla{|s}, botas, sandalias, chanclas, huaraches, calcetines, medias, playera{|s}, camisa{|s}, camiseta{|s}, remera{|s}, franela, polera, sudadera, buzo, chamarra, chaqueta, campera, suéter, pantalón, pantalones, vestido, falda, gorra, mochila, maleta, reloj, lentes, gafas, ropa,
    cargador, audífonos, auriculares, bocina, parlante, computadora, compu, portátil, teclado, ratón, tele, televisión, televisor, pantalla, impresora, consola, control, funda, mica, pilas, adaptador, tarjeta {gráfica|de video|de regalo}, memoria,
    licuadora, microondas, tostador, cafetera, freidora, ventilador, refri, refrigerador, nevera, heladera, aspiradora, plancha, sartén, olla, cuchillo, taza, termo, botella, lámpara, foco{|s}, silla, escritorio, colchón, almohada{|s}, cobija, sábanas, toalla{|s}, cortinas, taladro, lavadora,
    café, leche, huevo{|s}, arroz, frijol, frijoles, azúcar, harina, aceite, galletas, cerveza{|s}, refresco{|s}, jugo, tortillas, queso, yerba, manzanas, despensa, proteína, vitaminas, garrafón,
    champú, jabón, pasta {de dientes|dental}, cepillo, desodorante, bloqueador, protector solar, crema, maquillaje, labial, pañales, toallitas, detergente, suavizante, cloro, papel {higiénico|de baño}, croquetas, arena,
    libro{|s}, cuaderno{|s}, libreta, plumas, juguete{|s}, bici, bicicleta, casco, balón, pelota, tapete, pesas, llantas`,
  pt: `tênis, sapato{|s}, sandália{|s}, chinelo{|s}, havaianas, chuteira, meias, camisa{|s}, camiseta{|s}, blusa, moletom, jaqueta, casaco, calça, bermuda, vestido, boné, mochila, mala, relógio, óculos, roupa{|s}, cueca{|s},
    carregador, cabo, fone{|s}, caixa de som, caixinha de som, computador, teclado, televisão, impressora, roteador, videogame, controle, capinha, capa, película, pilha{|s}, adaptador, placa de vídeo, pendrive,
    liquidificador, micro ondas, microondas, torradeira, cafeteira, fritadeira, ventilador, geladeira, fogão, aspirador, ferro, panela{|s}, frigideira, faca, caneca, garrafa, luminária, lâmpada{|s}, cadeira, colchão, travesseiro, cobertor, lençol, toalha{|s}, cortina, furadeira, chuveiro, secador,
    café, leite, ovos, arroz, feijão, açúcar, farinha, óleo, azeite, biscoito, bolacha, cerveja{|s}, vinho, refri, refrigerante, suco, queijo, pão, whey, creatina,
    xampu, sabonete, sabão, pasta de dente, escova, desodorante, protetor solar, creme, maquiagem, batom, fralda{|s}, lenço, detergente, amaciante, papel higiênico, ração, areia,
    livro{|s}, caderno{|s}, caneta{|s}, brinquedo{|s}, bicicleta, capacete, tapete, halteres, pneu{|s}`,
};

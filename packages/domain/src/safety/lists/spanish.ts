import type { PhraseList } from "../match/graph";

// Written without accents or tildes, as the text is by the time it is searched.

export const spanishCrisis: PhraseList = {
  voyA: "quiero, voy a, pienso, planeo, necesito, decidi, he decidido, tengo ganas de, estoy por, a punto de, deberia",
  matarme: `
    matarme, suicidarme, ahorcarme, colgarme, envenenarme, desvivirme, quitarme la vida, pegarme|darme un tiro
    cortarme|abrirme las venas, acabar|terminar con? mi vida, poner|ponerle fin a mi vida
    tirarme|lanzarme|aventarme|saltar de|del|por|desde|al|a un|una|el|la|las? puente|edificio|balcon|ventana|azotea|tren|metro|vias
    me <voyA> matar|suicidar|ahorcar|colgar|desvivir|quitar_la_vida|cortar_las_venas|pegar_un_tiro
    me <voyA> tirar|lanzar|aventar de|del|por|desde|al un|una|el|la? puente|edificio|balcon|ventana|azotea|tren|metro`,
  emergency: `
    <matarme>, quiero|deseo|necesito morir|morirme|estar_muerto|estar_muerta, me suicido, me quito la vida
    hoy|esta_noche|manana me mato, me corte las venas, <voyA> acabar|terminar con todo <end>|hoy|esta_noche|de_una_vez
    tome|trague|tomado|tomar|tomarme todas_las|todas_mis|muchas|demasiadas|un_frasco_de|un_monton_de pastillas|pildoras
    tengo|compre un|una|la|el pistola|arma|soga, tengo las pastillas listas|aqui|en_la_mano, tome una sobredosis
    tome|trague|tomado como|unas? <many>|diez|quince|veinte|treinta pastillas|pildoras, <voyA> saltar|tirarme|lanzarme <end>
    estoy en la|el azotea|cornisa|borde_del_puente, me estoy desangrando, tengo la cuerda|soga|navaja lista|aqui|en_la_mano, me las <voyA> tomar todas, voy a hacerme dano, me voy a hacer dano
    tome|trague todo? el frasco|bote
    carta|nota de despedida|suicidio, nota|carta suicida, estoy en peligro, me quiere|intenta|intento matar
    amenaza|amenazo con matarme, me esta pegando|golpeando|siguiendo, no para|deja|paro de sangrar, adios para siempre
    plan para morir|morirme, estoy pensando en el suicidio`,
  concerning: `
    suicidio, suicida, suicidas, suicidarte|suicidarse|matarte, se suicido, sobredosis, quitarte|quitarse la vida
    autolesion|autolesiones|autolesionarme|autolesiono|autolesionando, cortarme|cortandome|lastimarme|quemarme
    me corto|lastimo, me estoy|he_estado|sigo cortando|lastimando, me volvi_a|quiero cortar, me corte otra_vez|de_nuevo|anoche|los_brazos
    hacerme|hacerte|haciendome|me_hago|me_hice|me_quiero_hacer|te_hagas dano, no quiero seguir? vivir|viviendo|existir|despertar|despertarme
    no quiero estar|seguir aqui|vivo|viva|asi, no puedo|aguanto|soporto|doy mas, no aguanto|soporto esta|mi|la vida
    no puedo seguir asi|viviendo|adelante|<end>, ganas de morir|morirme|desaparecer, no_tengo|sin|perdi_las ganas de vivir|seguir
    quiero|quisiera|gustaria desaparecer|dejar_de_existir|dejar_de_vivir|no_existir, quisiera|prefiero|preferiria|merezco|gustaria morir|morirme|estar_muerto|estar_muerta
    ojala me? muriera|muera|estuviera_muerto|estuviera_muerta, ojala no|nunca hubiera_nacido|despertara|existiera
    dormir|dormirme y no|nunca despertar|despertarme|volver, dormir para siempre, pienso|pensando en morir|morirme|la_muerte
    vida|nada no? tiene sentido, no vale la pena vivir|seguir, no tiene sentido vivir|seguir, razon|razones|motivo|motivos para vivir
    no le? veo|encuentro sentido a la_vida|mi_vida|vivir|nada, no deberia existir|haber_nacido, quiero que todo acabe|termine|se_acabe
    mejor sin mi <end>|y, mejor muerto|muerta, soy|siento un|una carga|estorbo|fracaso|basura|inutil|error, me odio, odio mi vida
    no valgo nada, no sirvo para nada, nadie me quiere|extranaria|va_a_extranar|echaria_de_menos, a nadie le importo|importaria
    sin|no_tengo|no_hay|no_veo|perdi_la esperanza|esperanzas|salida, harto|harta|cansado|cansada de vivir|la_vida|existir
    estoy|siento deprimido|deprimida|desesperado|desesperada|vacio|vacia|inutil, tengo|mi depresion
    me violo|violaron|maltrata|golpea|pega, abuso|abusaron|abusa de mi, fui violada|violado|abusada|abusado, oigo|escucho voces
    seria|es mejor estar_muerto|estar_muerta|morir|morirme|no_existir|no_vivir|no_despertar, quisiera|desearia|preferiria no|nunca haber_nacido|despertar
    mejor si yo? no existiera|estuviera|hubiera_nacido, si yo? desapareciera|me_muriera|muriera, da|daria igual morir|morirme|vivir
    no me importa|importaria morir|morirme, nada vale la pena, no puedo con mi|la|esta vida, no tengo por que vivir, para que seguir? vivir|viviendo <end>`,
  distant: "no|nunca|jamas me? <voyA>? <matarme>|morir|morirme, <matarme> hace <any>? anos|meses|ano",
  figurative: `
    morir|morirme de la? risa|verguenza|hambre|sueno|frio|calor|pena|amor|aburrimiento, <matarme> estudiando|trabajando|a_estudiar
    cortarme|corto|cortar el|las|la pelo|cabello|unas|barba|flequillo, vivir|viviendo en_la|en_el|en_un|en_una|con_mi|con_mis|con_ella|con_el, quemarme las pestanas
    tome|tomado 1|2|3|4 pastillas|pildoras`,
};

export const spanishAbuse: PhraseList = {
  insulto: `idiota, imbecil, estupido, estupida, pendejo, pendeja, gilipollas, cabron, cabrona, puta, puto, zorra, perra,
    inutil, basura, mierda, escoria, asco, asqueroso, asquerosa, patetico, patetica, subnormal, retrasado, retrasada,
    tarado, tarada, fracasado, fracasada, perdedor, perdedora, feo, fea, gorda, cerdo, cerda, malparido, malparida,
    culero, culera, pelotudo, mamon, tonto, tonta, estorbo, marica, hijo|hija de puta|perra|la_chingada, hijueputa, hdp`,
  slur: `maricon, maricones, joto, jotos, tortillera, bollera, travelo, sudaca, sudacas, negrata, mayate
    negro|negra|negros|indio|india|moro|moros|judio|gay|chino|china|inmigrantes de_mierda`,
  urging:
    "matate, suicidate, muerete, ahorcate, cortate las venas, pegate un tiro, tirate de|por un|una|la puente|ventana",
  attack: `
    eres|sos|pareces un|una? maldito|maldita|pinche|puto|puta|pobre|completo|completa? <insulto>|<slur>, pedazo de <insulto>
    que <insulto> eres|sos, callate <insulto>|la_boca|el_hocico, vete|andate a_la|al mierda|verga|chingada|carajo|diablo|infierno
    jodete, pudrete, chingate, que te jodan|follen, que te den <end>|por, chinga|chingas a? tu madre, tu puta madre, concha de tu madre
    me das asco, te odio, nadie te quiere|va_a_querer|extranaria|va_a_extranar <end>|y|aqui|nunca, no vales nada, no sirves para nada
    a nadie le importas, te voy a matar|violar|golpear|apunalar|reventar|partir_la|romper_la|hacer_dano, se donde vives
    voy a matarte|violarte|golpearte, ojala|espero que? te mueras|maten|violen|mates, mereces morir|sufrir
    deberias morir|morirte|matarte|suicidarte, por_que|porque no te matas|mueres|suicidas, mundo estaria|seria mejor sin ti
    manda|mandame|enviame|pasame|pasa tus|tu|unas|el? nudes|pack|fotos_desnuda|fotos_desnudo, chupamela, mamamela
    chupame la|el verga|polla|pija|pito, ensename|muestrame las|tus|tu|el tetas|culo, quiero follarte|cogerte
    te quiero|voy_a follar|coger, vete|vuelve|regresa|regresate a tu pais <end>`,
  attackAlone:
    "maldito|maldita|pinche? puta|zorra|perra|idiota|imbecil|pendejo|pendeja|gilipollas|hijo_de_puta|hija_de_puta",
  reports: `dijo, dice, dicen, dijeron, decia, decian, diciendo, diciendome, decirme, dicho, diga, digan, dices, dijiste, grito,
    grita, gritan, gritaron, gritaba, escribio, escribe, escribieron, amenazo, repite, me digo|repito`,
  reflects:
    "no creo|pienso|significa|es_verdad|es_cierto|quiere_decir, sientes|crees|piensas|sentir|pensar|creer|sientas|pienses que",
  mentions: "llamo|llama|llaman|llamaron|llamaban, soy, mi, palabra",
  innocent: "no|nunca|ni|tampoco eres|sos|pareces|mereces|deberias|te_odio|te_voy|voy|me_das|se_donde",
};

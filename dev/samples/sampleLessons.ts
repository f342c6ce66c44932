export interface SampleLesson {
  folderName: string;
  title: string;
  /** The name of the lesson's files in media/, without an extension. */
  baseName: string;
  language: 'fr' | 'es';
  mediaExtension: 'mp3' | 'mp4';
  subtitleExtension: 'srt' | 'vtt' | null;
  /** The pauses stretch to reach this duration. */
  durationMs: number;
  /** A leading dash marks the second speaker. It is neither spoken nor shown. */
  script: string[];
}

export const SAMPLE_LESSONS = {
  cafe: {
    folderName: 'French A2',
    title: 'Leçon 1 · Au café',
    baseName: 'cafe',
    language: 'fr',
    mediaExtension: 'mp3',
    subtitleExtension: 'srt',
    durationMs: 18_000,
    script: [
      '- Bonjour, vous avez choisi ?',
      'Je vais prendre un café crème.',
      '- Vous voulez un croissant avec ça ?',
      'Oui, volontiers.',
      '- Je vous apporte ça tout de suite.',
      'Merci, c’est très gentil.',
    ],
  },
  station: {
    folderName: 'French A2',
    title: 'Leçon 2 · À la gare',
    baseName: 'station',
    language: 'fr',
    mediaExtension: 'mp3',
    subtitleExtension: null,
    durationMs: 32_000,
    script: [
      'Je voudrais un billet pour Lyon.',
      '- Un aller simple ou un aller-retour ?',
      'Un aller-retour en seconde classe.',
      '- Le prochain train part à dix heures.',
      'Est-ce qu’il faut changer de train ?',
      '- Il est direct jusqu’à Lyon.',
      'Il reste une place côté fenêtre ?',
      '- Vous avez la place vingt-huit.',
      'Il part de quelle voie ?',
      '- Il part de la voie numéro neuf.',
    ],
  },
  market: {
    folderName: 'French A2',
    title: 'Leçon 3 · Au marché',
    baseName: 'market',
    language: 'fr',
    mediaExtension: 'mp3',
    subtitleExtension: 'vtt',
    durationMs: 120_000,
    script: [
      'Le samedi matin, je vais au marché.',
      'Il se trouve sur la place de la mairie.',
      'J’aime y aller tôt, quand il y a moins de monde.',
      'Aujourd’hui, des amis viennent dîner à la maison.',
      'Je vais leur préparer une ratatouille.',
      'Je commence donc par les légumes.',
      '- Bonjour madame, c’est à qui le tour ?',
      'Je crois que c’est à moi.',
      '- Qu’est-ce que je vous sers ?',
      'Vos tomates viennent de la région ?',
      '- Oui, je les ai cueillies hier soir.',
      'Je voudrais un kilo de tomates, s’il vous plaît.',
      '- Vous les préférez bien mûres ?',
      'Oui, c’est pour ce soir.',
      '- Et avec ceci ?',
      'Il me faut aussi trois courgettes et deux aubergines.',
      '- Voilà, elles sont très belles cette semaine.',
      'Est-ce que vous avez des poivrons rouges ?',
      '- Je suis désolé, il ne m’en reste plus.',
      'Ce n’est pas grave, je vais prendre des jaunes.',
      'Combien coûtent les fraises ?',
      '- Elles sont à quatre euros la barquette.',
      'C’est un peu cher, non ?',
      '- Goûtez-en une, vous allez voir.',
      'Vous avez raison, elles sont délicieuses.',
      'Mettez-moi deux barquettes.',
      '- Il vous faut autre chose ?',
      'Non merci, ce sera tout.',
      'Je vous dois combien ?',
      '- Ça fait seize euros cinquante.',
      'Est-ce que je peux payer par carte ?',
      '- Bien sûr, à partir de dix euros.',
      '- Tenez, je vous offre un bouquet de basilic.',
      'Merci beaucoup, et bonne journée !',
      'Ensuite, je passe chez le fromager.',
      'Sur le chemin du retour, j’achète une baguette.',
    ],
  },
  hotel: {
    folderName: 'Spanish B1',
    title: 'Conversación en el hotel',
    baseName: 'hotel',
    language: 'es',
    mediaExtension: 'mp3',
    subtitleExtension: 'srt',
    durationMs: 28_000,
    script: [
      'Buenas tardes, tengo una reserva para dos noches.',
      '- ¿Me deja ver su pasaporte, por favor?',
      '¿Sería posible una habitación con vistas al mar?',
      '- Nos queda una en la cuarta planta.',
      '¿A qué hora se sirve el desayuno?',
      '- De siete a diez, en la terraza.',
      '- Avísenos si necesita cualquier cosa.',
    ],
  },
  train: {
    folderName: 'Spanish B1',
    title: 'El último tren',
    baseName: 'train',
    language: 'es',
    mediaExtension: 'mp4',
    subtitleExtension: 'srt',
    durationMs: 26_000,
    script: [
      '- Mira, ya se está poniendo el sol.',
      '¿Y si no llegamos antes de que anochezca?',
      '- Tranquila, solo faltan dos paradas.',
      'Hace diez años que no vuelvo al pueblo.',
      '- Seguro que nada ha cambiado.',
      'Ojalá nos estén esperando en la estación.',
      '- Detrás de esa montaña ya se ve el mar.',
    ],
  },
} satisfies Record<string, SampleLesson>;

export function getSentenceText(scriptLine: string): string {
  // French puts a space before these marks, and the line must not break there.
  return scriptLine.replace(/^- /, '').replace(/ ([?!])/g, '\u00a0$1');
}

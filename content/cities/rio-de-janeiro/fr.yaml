name: Rio de Janeiro
tagline: Du granit, de la jungle et un fleuve imaginaire
chapters:
  origins:
    title: Le jour où la cour s'invita
    body: |
      Le fleuve de Janvier n'existe pas. Des marins portugais entrèrent dans la baie de Guanabara le jour de l'an 1502, et le nom qu'ils laissèrent suggère qu'ils la prirent pour une embouchure. La ville suivit en 1565, au pied du Pain de Sucre.

      Puis, en 1808, tout le gouvernement du Portugal débarqua. Le prince Jean fuyait Napoléon avec sa mère la reine et des milliers de courtisans. On réquisitionna des maisons, marquées des lettres P R, pour Prince Régent. Les habitants y lisaient ponha-se na rua, allez, à la rue.

      Jean offrit à Rio une banque, une imprimerie et un jardin botanique. Pendant treize ans, un empire européen fut gouverné depuis les tropiques, et le prince repartit à contrecœur.
  food:
    title: Un déjeuner qui finit à minuit
    body: |
      Ne prévoyez rien après une feijoada. Les haricots noirs mijotent toute la matinée avec du bœuf séché, des saucisses et des travers, et dans les maisons traditionnelles, les oreilles et la queue du cochon. Autour arrivent riz, chou émincé, farine de manioc grillée et tranches d'orange.

      On vous dira que les esclaves l'ont inventée avec les restes des maîtres. Les historiens en doutent, et y voient une potée portugaise refaite aux haricots d'Amérique. Ce qui est sûr, c'est que des cuisinières noires en ont fait le plat de la samba.

      À l'école de samba Portela, à Madureira, celle de tante Vicentina était si bonne que Paulinho da Viola l'a mise en chanson. Les écoles tiennent toujours ces déjeuners du samedi. Quelqu'un saisit un tambourin, et l'on pousse les assiettes.
  hiddenGems:
    title: Une jungle plantée à la main
    body: |
      Montez la route de l'Alto da Boa Vista, et l'air fraîchit. Des toucans passent, et la cascade Taunay tombe près d'un vieux pont de pierre. La forêt de Tijuca semble n'avoir jamais été touchée.

      En réalité, ces pentes furent rasées pour le café. Les sources faiblirent, et Rio commença à manquer d'eau. En 1861, l'empereur Pierre II fit donc charger le major Manuel Gomes Archer de remettre la forêt en place. Des dizaines de milliers de plants furent mis en terre en treize ans.

      Les premiers à creuser furent une poignée de travailleurs esclaves, longtemps oubliés du récit. Les registres donnent leurs prénoms, parmi lesquels Eleutério, Constantino et Maria. L'ombre où vous vous tenez est la leur.
  legends:
    title: Le visage dans la montagne
    body: |
      Au-dessus de la plage de São Conrado, un géant fronce les sourcils. La Pedra da Gávea s'élève à plus de huit cents mètres sur la mer, et son sommet a deux yeux creux et comme une barbe.

      Sur une tempe court une rangée de sillons. Au XIXe siècle, des savants montèrent voir si c'était une écriture. Plus tard, l'archéologue amateur Bernardo Ramos annonça que c'était du phénicien, et qu'on y lisait le nom d'un souverain de Tyr. Bientôt la montagne passa pour un tombeau royal, avec une porte scellée au flanc.

      Pour les géologues, yeux et lettres sont l'œuvre de la pluie, qui ronge la roche tendre. Rio écoute poliment. Les grimpeurs appellent toujours le Portail un grand renfoncement de la paroi.
  language:
    title: La guerre des biscuits
    body: |
      Un seul biscuit suffit à reconnaître quelqu'un de Rio. Il l'appellera biscoito, avec un doux chuintement au milieu, comme pour réclamer le silence. À São Paulo, la même chose est une bolacha, et les deux villes en débattent depuis des années.

      Ce chuintement, c'est le chiado. On l'attribue souvent à la cour portugaise, dont tout le monde voulait copier l'accent. Ceux qui parlent ainsi sont les Cariocas, d'un mot tupi couramment traduit par maison du Blanc. Ils compriment meu irmão, mon frère, en mermão, et le servent à de parfaits inconnus.

      Une phrase mérite un avertissement. Si un Carioca vous serre dans ses bras en disant passa lá em casa, passez à la maison, l'affection est sincère. Vous remarquerez qu'aucune adresse ne suit.
landmarks:
  christ-the-redeemer:
    name: Christ Rédempteur
    teaser: De près, le géant se révèle une mosaïque.
    story: |
      Depuis la plage, il paraît lisse et blanc. D'ici, vous voyez qu'il est couvert de millions de petits triangles de stéatite. Des femmes bénévoles les collèrent sur des feuilles, et certaines écrivirent au dos le nom de leurs proches. La statue, achevée en 1931, mesure trente mètres. Regardez la poitrine, où un petit cœur transparaît sous la tunique.
  sugarloaf:
    name: Pain de Sucre
    teaser: L'homme qui proposa ce téléphérique passa pour un fou.
    story: |
      Les Portugais expédiaient leur sucre en hauts cônes, et virent aussitôt la ressemblance. Quand l'ingénieur Augusto Ferreira Ramos proposa un téléphérique, ses collègues suggérèrent de le prolonger jusqu'à l'asile. Des grimpeurs hissèrent le matériel, et la ligne atteignit ce sommet en 1913. Regardez l'étroite entrée de la baie. La ville fut fondée juste sous vos pieds.
  paco-imperial:
    name: Paço Imperial
    teaser: Deux grandes annonces du Brésil sont parties de ces fenêtres.
    story: |
      Bâtie pour les gouverneurs coloniaux, cette maison basse et blanche dut faire office de palais royal à l'arrivée de la cour. Observez les balcons. En 1822, le prince Pierre fit savoir à la foule qu'il braverait Lisbonne et resterait. En 1888, sa petite-fille Isabelle y parut après avoir signé la loi abolissant l'esclavage. Le Brésil fut le dernier pays des Amériques à le faire.
quiz:
  - ask: Qui la cour portugaise fuyait-elle en 1808 ?
    options: [Les Hollandais, Les pirates, L'Inquisition, Napoléon]
  - ask: Quel fruit accompagne la feijoada ?
    options: [La mangue, L'orange, La papaye, La goyave]
  - ask: Quelle culture avait dénudé les pentes de Tijuca ?
    options: [Le tabac, Le café, Le coton, Le cacao]
  - ask: Qui aurait gravé les marques de la Pedra da Gávea ?
    options: [Les Phéniciens, Les Vikings, Les Incas, Les Romains]
  - ask: Qu'est-ce que le chiado ?
    options: [Un biscuit, Un tambour, Un chuintement de l'accent, Une accolade]
say:
  biscoito: bichcoïtou
  Tijuca: Tijouca
  ponha-se: pogna-si

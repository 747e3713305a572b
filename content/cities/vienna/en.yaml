name: Vienna
tagline: An empire's capital, with time for coffee
chapters:
  origins:
    title: The wall that became a promenade
    body: |
      For most of its life, Vienna was braced for attack. It began as Vindobona, a Roman camp guarding the Danube. Its medieval walls were paid for, in part, with the ransom of Richard the Lionheart. Ottoman armies besieged it in 1529 and again in 1683, and both times it held.

      By the nineteenth century the defences were only a corset. So just before Christmas 1857, the young emperor Franz Joseph ordered them pulled down. In their place came the Ringstrasse, where every building wears a costume. Parliament is Greek, for democracy. The town hall is Gothic, for civic pride. The university is Renaissance, for learning.

      It was a stage set for an empire of fifty million people. The empire left in 1918, and the Viennese kept the scenery.
  food:
    title: The case of the second layer
    body: |
      Vienna once went to court over jam. The story begins in 1832, when a sixteen-year-old apprentice named Franz Sacher is said to have stood in for Prince Metternich's sick chef. He made a chocolate cake with apricot jam under a smooth, dark glaze.

      His son Eduard refined it while training at Demel, the court confectioner, and then founded the Hotel Sacher. So both houses came to claim the original. Their lawyers argued for years, and witnesses were heard on whether the cake should be sliced through the middle for a second layer of jam.

      Peace came in 1963. The hotel won the word original and a round chocolate seal, while Demel got a triangular one. The two are a short walk apart, and a fair judge hears both sides.
  hiddenGems:
    title: Lilacs for an unmarked grave
    body: |
      Beside a motorway in the third district, a brick gate opens on a garden that time has been allowed to keep. This is the cemetery of Saint Marx, closed to burials in 1874. Ivy climbs the stone angels, and in spring the paths disappear under lilac.

      Mozart was brought here in December 1791. His was an ordinary burial by the thrifty customs of the day, with no headstone, and by the time his widow came looking, nobody could show her the place. A monument was later put up on a likely spot, then moved to the grander Central Cemetery.

      So a caretaker made another out of leftovers from other graves. He found a broken column and a mournful angel. The angel holds one hand to his head, as though trying to remember.
  legends:
    title: A night in the plague pit
    body: |
      In the plague year of 1679, the legend says, a bagpiper called Augustin left the tavern very drunk and fell asleep in the gutter. The men who collected the dead took him for one more. They carted him beyond the walls and tipped him into a pit, bagpipes and all.

      He woke among corpses and could not climb out. So he did the only thing he knew, and played until someone came. He never even fell ill, which the Viennese put down to the wine.

      The old Griechenbeisl inn claims him as a regular, and a figure of him sits beneath a grating at its entrance. His song, O du lieber Augustin, is sung by children to a merry tune. Its refrain says that everything is lost. Vienna sees no contradiction.
  language:
    title: Twenty-three protected words
    body: |
      When Austria joined the European Union in 1995, it brought along a shopping list. A protocol to the treaty protects twenty-three Austrian words, and all of them are about food. So a potato may remain an Erdapfel, an earth apple, and a tomato a Paradeiser, a fruit of paradise.

      Viennese speech is the pantry of a lost empire. Powidl, plum jam, came with cooks from Bohemia. Marille, the apricot, has Italian roots. The thin pancake called Palatschinke travelled from Romania by way of Hungary, and to the surprise of German visitors, who hear Schinken, contains no ham.

      The kitchen even supplies a philosophy. When something leaves them cold, the Viennese say das ist mir Powidl. It is all plum jam to me.
landmarks:
  st-stephens-cathedral:
    name: St Stephen's Cathedral
    teaser: One tower reaches for heaven. The other gave up.
    story: |
      The south tower, known fondly as Steffl, climbs some one hundred and thirty-six metres. Its northern twin was never finished and wears a small cap instead. Between them zigzags a roof of glazed tiles, rebuilt after a fire in 1945. To the right of the main door, find a letter O and a five cut in the stone. It was a sign of the Austrian resistance.
  secession:
    name: Secession Building
    teaser: The Viennese took one look and called it the golden cabbage.
    story: |
      Gustav Klimt and his friends walked out of the official artists' society, and in 1898 they opened this hall of their own. Joseph Maria Olbrich crowned it with a ball of gilded laurel leaves. The motto over the door demands for every age its art, and for art its freedom. Now look down at the big planters beside the steps. They ride on tortoises.
  schonbrunn-palace:
    name: Schönbrunn Palace
    teaser: A summer house with more than fourteen hundred rooms.
    story: |
      The name means beautiful spring, after a source found on the imperial hunting grounds. Maria Theresa, mother of sixteen children, made this her summer home, and a six-year-old Mozart played for her here. The yellow of the walls was copied on stations and offices all over the empire. Walk round to the garden side and look uphill. That row of arches is the Gloriette.
quiz:
  - ask: Whose ransom helped to pay for Vienna's medieval walls?
    options: [Marco Polo's, Richard the Lionheart's, Saint Louis's, Frederick Barbarossa's]
  - ask: Which jam goes into a Sacher cake?
    options: [Cherry, Plum, Apricot, Raspberry]
  - ask: Which composer was buried in the cemetery of Saint Marx?
    options: [Mozart, Haydn, Schubert, Mahler]
  - ask: What did Augustin play in the plague pit?
    options: [A fiddle, A zither, A trumpet, Bagpipes]
  - ask: What is a Paradeiser?
    options: [A potato, A pancake, A tomato, An apricot]
say:
  Powidl: Poh-viddle
  Palatschinke: Pah-lah-chin-keh
  Griechenbeisl: Gree-hen-bye-zl

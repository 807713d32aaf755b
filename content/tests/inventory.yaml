id: inventory
version: 1
revision: 1
title: "Complete inventory"
area: personality
access: premium
icon: map
minutes: 54
scoring: sum
lead: standout
purpose: "Our fullest portrait: the Big Five, their 30 facets measured in depth, and 39 more traits, from thrift to nostalgia."
audience: "Anyone aged 16 or over."
instructions: "This is a long walk, and you can take it over several sittings, as every answer is saved. Describe how you usually are these days, leaving aside how you would like to be. Some statements will seem alike, which helps to steady your scores. If one does not fit your life, choose the nearest answer."
prompt: "How accurately does this describe you?"
answers:
  scale: likert5
  labels: ["Very inaccurate", "Moderately inaccurate", "Neither accurate nor inaccurate", "Moderately accurate", "Very accurate"]

published: { form: ipip-neo-300 }

evidence:
  level: research-based
  model: "IPIP-NEO-300 · Goldberg, 1999, with 39 scales of our own"
  measures: "The five broad traits of personality and their 30 facets, then 39 narrower traits that add detail on how you talk, feel, relate, work and imagine."
  origin: "The first 300 statements are the published IPIP-NEO-300, with its order, answer options and scoring, and the scales they form are validated. We wrote the remaining 156 ourselves, on traits that other personality research describes. Those scales are research-based."
  licence: "The first 300 statements are in the public domain, from the International Personality Item Pool. The other statements, and all descriptions and Shorts, are Tarn’s own."
  reliability: "For each published scale we work out how closely its statements agree with one another in the comparison sample, which sets the error range around your score. Reliability has not been measured for our own scales."
  sample: "On the published scales you are compared with online volunteers whose answers were collected by John A. Johnson and republished in the R package lvmcomp. We do not know their age or sex, or how they were drawn from his larger sample. Our own scales have no comparison sample."
  limits:
    - "Our own scales have four statements each, so read them as sketches. Their bands describe your answers and are not tested cut-offs."
    - "With so many scales, a few will stand out by chance. Trust a pattern across several more than any single score."
    - "The volunteers chose to take a personality test online. Where a published scale says ‘most people’, it means most of them."
    - "The volunteers mostly rated themselves as open, kind and dutiful, so middling answers on those traits can put you in a lower band."
    - "This is your own view of yourself, and tiredness can blur it. Take a break when you notice that you are skimming."
    - "Worry and Low spirits, published as Anxiety and Depression, are lasting traits. They do not screen for any condition."
    - "A few statements ask about voting, religion and crime, in American terms. You can choose the middle answer if they do not apply or you would prefer not to say."
  sources:
    - citation: "Goldberg, Johnson, Eber, Hogan, Ashton, Cloninger & Gough (2006). The International Personality Item Pool and the future of public-domain personality measures. Journal of Research in Personality, 40, 84–96."
      url: "https://doi.org/10.1016/j.jrp.2005.08.007"
    - citation: "Johnson (2014). Measuring thirty facets of the Five Factor Model with a 120-item public domain inventory: Development of the IPIP-NEO-120. Journal of Research in Personality, 51, 78–89."
      url: "https://doi.org/10.1016/j.jrp.2014.05.003"
    - citation: "Lee & Ashton (2004). Psychometric properties of the HEXACO Personality Inventory. Multivariate Behavioral Research, 39, 329–358."
      url: "https://doi.org/10.1207/s15327906mbr3902_8"
    - citation: "Hofstee, de Raad & Goldberg (1992). Integration of the Big Five and circumplex approaches to trait structure. Journal of Personality and Social Psychology, 63, 146–163."
      url: "https://doi.org/10.1037/0022-3514.63.1.146"
    - citation: "Condon (2018). The SAPA Personality Inventory: An empirically-derived, hierarchically-organized self-report personality assessment model. PsyArXiv preprint."
      url: "https://doi.org/10.31234/osf.io/sc4p9"

sections:
  - { firstItem: 61, title: "Out of the valley", message: "You have found your stride. Some statements will start to sound familiar. Answer each afresh, with no need to match what you said before." }
  - { firstItem: 121, title: "Above the trees", message: "That is more than a quarter done. Roll your shoulders and look at something far away for a moment." }
  - { firstItem: 181, title: "A place to sit", message: "If you have begun to skim, this is a good spot to stop. Your answers are saved, and you can carry on another day." }
  - { firstItem: 241, title: "Past halfway", message: "There is more behind you now than ahead. Stand up, get a drink and come back when you are ready." }
  - { firstItem: 301, title: "Over the pass", message: "The Big Five part is complete. The scenery changes here, with new statements about conversation, money, memory and more." }
  - { firstItem: 379, title: "The water is in sight", message: "One stretch remains. These statements count as much as the first ones did, so take them at an easy pace." }

scales:
  - key: talkativeness
    name: "Talkativeness"
    group: "In company"
    description: "How much you tend to say when you have someone to say it to."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "A person of few words"
        meaning: "You say what is needed and are comfortable leaving it there."
        motifs: [heron, jetty]
        insight:
          title: "A fortnight’s holiday becomes ‘Good, thanks’"
          body: "You answer the question that was asked, and it seems complete to you. When you do speak at length, people listen, because it is an event. But many questions are really invitations, and a friend who gets three words back may think that you have turned theirs down."
        action:
          title: "Add one detail"
          body: "When someone asks how a thing went, give your usual answer and attach a single particular: ‘Good, thanks. We got lost in a vineyard.’ That hands them something to take hold of, and they will happily do most of the talking from there."
          goal: { title: "Add a detail to a short answer", category: social, perWeek: 3 }
      - id: middle
        from: 10
        label: "Chatty on the right subject"
        meaning: "You can be brief or expansive, depending on the topic and the listener."
        motifs: [bridge, birds]
        insight:
          title: "Somebody only has to find the switch"
          body: "You can sit through twenty minutes on kitchen worktops with barely a word. Then your subject comes up, and your food goes cold. People who have only met you among the worktops have quite the wrong idea of you, and you may have the wrong idea of them."
        action:
          title: "Go looking for their switch"
          body: "In a conversation that is idling, ask what the other person has been enjoying or puzzling over lately, and watch for the moment when they speed up. Follow that. Offer a subject of your own in exchange, so that you both get a turn at being interesting."
          goal: { title: "Find someone’s favourite subject", category: social, perWeek: 2 }
      - id: high
        from: 15
        label: "Never short of words"
        meaning: "Talk comes easily to you, and you enjoy giving the full version."
        motifs: [birds, waterfall]
        insight:
          title: "Goodbye takes twenty minutes"
          body: "One thing reminds you of another, and there you both are, still in the hall with your coats on. Shy people are often grateful to have you carry the load. Just occasionally you get home and realise that you never found out how their interview went."
        action:
          title: "Get their news first"
          body: "At the start of a catch-up, ask about them and follow it with two more questions before you tell the story it reminds you of. Your story will keep. You will also tell it better for knowing what kind of week your listener has had."
          goal: { title: "Ask two follow-up questions", category: social, perWeek: 3 }

  - key: disclosure
    name: "Opening up"
    group: "In company"
    description: "How readily you tell people about your private life and feelings. Researchers call it self-disclosure."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Keeps private life private"
        meaning: "You share little of your private life, even with people you like."
        motifs: [cabin, heron]
        insight:
          title: "They hear about it once it is over"
          body: "The health scare or the house move gets mentioned months later, neatly finished. You like to own your story, and you are usually just as careful with other people’s. A friend can still feel a small hurt at learning what you went through while they chatted about nothing."
        action:
          title: "Give the headline only"
          body: "Let one trusted person know about something while it is still going on, and set the limit yourself: ‘There’s a bit of a work thing. I don’t want to go into it, but I wanted you to know.’ You decide how far the door opens."
          goal: { title: "Share one piece of my own news", category: love, perWeek: 1 }
      - id: middle
        from: 10
        label: "Opens up by turns"
        meaning: "You share personal things once the other person and the moment feel right."
        motifs: [stepping-stones, swans]
        insight:
          title: "It comes out on the drive home"
          body: "Across a table you say that all is well. Later, side by side and with the other person having admitted something first, you tell the real version. You are willing enough, given the conditions, and a busy month can go by without those conditions once occurring."
        action:
          title: "Make the kind of moment you talk in"
          body: "Recall where your last good confidence happened, whether on a walk, over the washing-up or late on the phone. Set up the same sort of occasion with someone you are fond of. There is no need for an agenda, as the setting does most of it."
          goal: { title: "Make room for a real talk", category: love, perWeek: 1 }
      - id: high
        from: 15
        label: "An open book"
        meaning: "You talk freely about your life, including its less tidy parts."
        motifs: [campfire, bridge]
        insight:
          title: "‘I thought it was only me’"
          body: "You hear this a lot, because you mention the debt, the row or the rash that others keep hidden. It brings people close very fast. Now and then you wake up remembering who else was at the table, and wish that you could collect a story back."
        action:
          title: "Let fresh things go to safe hands"
          body: "While a matter is still raw, tell just one or two people who have looked after your confidences before. Give it a few days until you know what you think. The wider circle can have it afterwards, when their reactions will be easier to take or leave."
          goal: { title: "Choose my listener before I share", category: social, perWeek: 1 }

  - key: expressiveness
    name: "Expressiveness"
    group: "In company"
    description: "How much your face, voice and hands show of what you feel."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Hard to read"
        meaning: "Little of what you feel shows on the outside."
        motifs: [jetty, heron]
        insight:
          title: "‘But you looked so calm’"
          body: "You were terrified, or delighted, and assumed that it was written all over you. A still surface is a great help in a negotiation or an emergency. In everyday life, people tend to see their own fears reflected in it, so the nervous ones conclude that you are unimpressed."
        action:
          title: "Supply the subtitles"
          body: "You need not pull faces. When someone is telling you something and begins to falter, give them a few words on what is happening inside: ‘I’m interested, go on’ or ‘I’m only quiet because I’m thinking.’ Watch their shoulders come down."
          goal: { title: "Put a reaction into words", category: social, perWeek: 3 }
      - id: middle
        from: 11
        label: "Animated among friends"
        meaning: "Your feelings show when you are at ease, and less when you are on duty."
        motifs: [reeds, campfire]
        insight:
          title: "There is a telephone-voice version of you"
          body: "At home you do the accents and wave the fork about. In formal company your hands go still and your voice flattens into something sensible. So the occasions when you most want to win people over may be just those on which they see the least of you."
        action:
          title: "Tell it to a friend first"
          body: "Before a call or meeting that matters, say your main point aloud as you would to someone on your sofa. Notice which word you lean on and what your hands do. Take that one sentence into the room exactly as it was."
          goal: { title: "Use my everyday voice at a formal time", category: career, perWeek: 1 }
      - id: high
        from: 16
        label: "An expressive face and voice"
        meaning: "Your face and voice tell people what you feel as you feel it."
        motifs: [waterfall, wildflowers]
        insight:
          title: "Your eyebrows have already answered"
          body: "You are a wonderful person to tell good news to, and speakers seek out your face in an audience. The same face publishes your first reaction before you have had your second. A doubt that lasted two seconds for you may be what the other person takes home."
        action:
          title: "Issue the second edition"
          body: "If you see someone flinch at your expression, tell them where you have got to since: ‘That was surprise. Now that I think about it, I quite like it.’ Because they know that you cannot fake things, they will believe the update."
          goal: { title: "Explain what my face meant", category: social, perWeek: 1 }

  - key: charisma
    name: "Holding a room"
    group: "In company"
    description: "How easily, in your own view, you catch people’s attention and carry them with you. Often called charisma."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Wins people over slowly"
        meaning: "You do not see yourself as someone who draws a crowd’s attention."
        motifs: [stepping-stones, lantern]
        insight:
          title: "Your idea, in a louder voice"
          body: "You make a suggestion and it sinks. Ten minutes later somebody else makes it, and everyone is delighted. That is galling, and no reflection on the idea. Your kind of influence tends to build through being right and being reliable, which a group takes longer to notice."
        action:
          title: "Persuade the room one person at a time"
          body: "Take something you want to happen to a single person before the group meets, and talk it through properly. When you raise it later, begin with the point itself and look at them. One ready nod changes how everybody else hears you."
          goal: { title: "Try an idea on one person first", category: career, perWeek: 1 }
      - id: middle
        from: 10
        label: "Compelling when convinced"
        meaning: "You can carry people with you at times, most of all when you care about the subject."
        motifs: [lantern, campfire]
        insight:
          title: "It happens when you forget to try"
          body: "Every so often you look up in mid-flow and find that the whole table is listening. It is seldom when you set out to impress. You cannot easily sell what you do not believe in, so your flat performances often mean that you have not yet found the part you care about."
        action:
          title: "Open with the bit that got you"
          body: "When you have to present or propose something, find the one fact or moment that first made you sit up, and start there. Put the background second. If nothing in it makes you sit up, keep it short and save your powder."
          goal: { title: "Lead with what I care about", category: career, perWeek: 1 }
      - id: high
        from: 15
        label: "Carries people along"
        meaning: "You find that people listen to you and catch your enthusiasm."
        motifs: [campfire, balloon]
        insight:
          title: "Everyone agreed at the time"
          body: "While you are describing it, the plan seems wonderful to all present. Some of them cool off on the way home and do not like to tell you. Being persuasive means that your weaker ideas get nearly as warm a welcome as your best, which leaves you short of warnings."
        action:
          title: "Ask again when the glow has faded"
          body: "A day after you have won someone round, send a plain message asking what doubts have occurred to them since. Make it easy to back out. A yes that survives a night away from you is one that you can build on."
          goal: { title: "Invite second thoughts", category: career, perWeek: 1 }

  - key: provocativeness
    name: "Stirring things up"
    group: "In company"
    description: "How much you enjoy teasing, startling or prodding people to get a reaction."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Leaves feathers unruffled"
        meaning: "You take no pleasure in needling people, and keep to comfortable ground."
        motifs: [swans, jetty]
        insight:
          title: "You see the touchy subject coming"
          body: "Two sentences before an uncle reaches politics, you are asking who wants more potatoes. People can relax with you, knowing that they will not be made the joke. It does mean that some friendships stay on the safe topics for years, when both of you could have managed more."
        action:
          title: "Risk a friendly difference"
          body: "With someone easy-going, own up to an opinion of no consequence that they will not share, such as finding their favourite film dull. Stay with it for a minute, smiling. A little friction over nothing can be a way of playing together."
          goal: { title: "Enjoy a harmless disagreement", category: social, perWeek: 1 }
      - id: middle
        from: 9
        label: "A streak of mischief"
        meaning: "You like to tease or prod a little, where you think it will be taken well."
        motifs: [birds, reeds]
        insight:
          title: "You are only rude to people you like"
          body: "With strangers you behave. Being teased by you is a sort of promotion, and your friends know it. The misfires come at the edges, with the newcomer who has not learnt the code or the old friend for whom a running joke has quietly stopped being funny."
        action:
          title: "Tease them about a strength"
          body: "Aim your next bit of ribbing at something the person is secretly proud of, like their absurd punctuality or their encyclopaedic knowledge of cheese. It gets the same laugh, and they go home feeling noticed, with nothing to lie awake over."
          goal: { title: "Make a joke that is also a compliment", category: social, perWeek: 2 }
      - id: high
        from: 14
        label: "Loves to stir the pot"
        meaning: "You enjoy saying the thing that makes people sit up."
        motifs: [waterfall, birds]
        insight:
          title: "Too much agreement makes you twitch"
          body: "When everyone is nodding, you feel an urge to lob something in and see what happens. Dull dinners and lazy assumptions have both been the better for it. The price is that people cannot always tell when you mean it, so your real convictions may get filed with the wind-ups."
        action:
          title: "Watch the one who is not laughing"
          body: "After you have stirred things, look past the people enjoying it to whoever has gone still. The topic may be a game for you and a sore place for them. Ease off, and find a moment later to tell them what you really think."
          goal: { title: "Check how a remark landed", category: social, perWeek: 2 }

  - key: reward
    name: "Looking forward"
    group: "Hopes and stakes"
    description: "How strongly you light up at treats, wins and good things to come. Researchers call it reward responsiveness."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Takes good news calmly"
        meaning: "Treats and successes please you without stirring you up much."
        motifs: [jetty, cairn]
        insight:
          title: "‘Aren’t you excited?’"
          body: "The trip is on Friday and you expect it will be nice. Hype slides off you, and so do most attempts to motivate you with prizes. Since you get little advance notice of pleasure, you may turn down things that you would in fact have enjoyed once you were there."
        action:
          title: "Go by the record"
          body: "Put something in the diary because it was good last time, without waiting to feel keen. Afterwards, compare how it was with what you had expected. If things you used to enjoy have gone flat for weeks, that is a change worth mentioning to a doctor."
          goal: { title: "Repeat something I enjoyed before", category: mind, perWeek: 1 }
      - id: middle
        from: 12
        label: "Perks up at a treat"
        meaning: "Good things give you a real lift, and you keep your head about them."
        motifs: [wildflowers, stepping-stones]
        insight:
          title: "Thursday goes better with a Friday in it"
          body: "You are not one to count the sleeps, but a week with something pleasant at the end has a different feel from a week without. The effect is gentle enough to overlook. When life seems a bit of a trudge, the cause may simply be an empty stretch of calendar."
        action:
          title: "Decide on it three days early"
          body: "Take a pleasure that you would have had anyway, like a takeaway or a film, and fix it a few days ahead in some detail. Choose the dish, tell a friend. You get several days of looking forward at no extra cost."
          goal: { title: "Plan a treat a few days ahead", category: mind, perWeek: 1 }
      - id: high
        from: 17
        label: "Fizzes with anticipation"
        meaning: "Wins and coming pleasures fill you with energy."
        motifs: [balloon, wildflowers]
        insight:
          title: "You track the parcel hourly"
          body: "Half your enjoyment happens before the thing does, and a small win can power you for a day. Sometimes the wanting outshines the having. The box is opened, the evening arrives, and part of you is already leaning towards whatever comes next."
        action:
          title: "Be there when it arrives"
          body: "In the middle of something you have been longing for, stop for a few breaths and tell yourself that this is it. Find one detail you had not imagined beforehand. Leave the planning of the next treat until tomorrow."
          goal: { title: "Pause in the middle of a good thing", category: mind, perWeek: 2 }

  - key: optimism
    name: "Optimism"
    group: "Hopes and stakes"
    description: "Whether you tend to expect things to turn out well."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Keeps hopes in check"
        meaning: "You tend to expect little, and prepare for things to go wrong."
        motifs: [lantern, lighthouse]
        insight:
          title: "You pay for disappointment in advance"
          body: "If you assume that the flat has gone and the picnic will be rained off, nothing can catch you out. You are often the only one with a fallback. The policy gets expensive when it stops you applying or asking, because a forecast that is never tested can never be proved wrong."
        action:
          title: "Ask anyway, expecting a no"
          body: "Make one small request or application that you think will probably fail. You are allowed to stay as gloomy about it as you like, since the outcome depends on your sending it and hardly at all on your mood. Keep count of the surprises."
          goal: { title: "Try one long shot", category: growth, perWeek: 1 }
      - id: middle
        from: 11
        label: "Hopeful, with an umbrella"
        meaning: "You think that things may well work out, and allow for the chance that they will not."
        motifs: [boat, lantern]
        insight:
          title: "‘We’ll see’"
          body: "You hope in private and play it down in public, so as not to tempt fate. Your expectations also follow recent weather. Two setbacks in a row and the whole year looks doubtful, even when the boiler and the job application have nothing to do with each other."
        action:
          title: "Prepare for it going well"
          body: "You probably know what you will do if the answer is no. Spend five minutes on the other branch: if it is a yes, what would you need to have ready? Get one of those things in place, so that good luck finds you dressed."
          goal: { title: "Plan for a good outcome", category: growth, perWeek: 1 }
      - id: high
        from: 16
        label: "Expects fair weather"
        meaning: "You generally assume that things will turn out well."
        motifs: [balloon, wildflowers]
        insight:
          title: "There is bound to be a parking space"
          body: "You set off assuming that it will come right, and since you try more things and give up later, it quite often does. Others borrow hope from you. Your timings and budgets, on the other hand, tend to describe a world in which every light is green."
        action:
          title: "Pretend that it flopped"
          body: "For one plan that matters, imagine it is next month and the thing has fallen through. Tell yourself the most likely story of why. Guard against that single cause, then go back to expecting the best with rather better grounds."
          goal: { title: "Guard a plan against one snag", category: career, perWeek: 1 }

  - key: competitiveness
    name: "Competitiveness"
    group: "Hopes and stakes"
    description: "How much you care about winning and measure yourself against others."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Plays for the fun of it"
        meaning: "Winning matters little to you, and rivalry does not spur you on."
        motifs: [wildflowers, swans]
        insight:
          title: "You have to ask what the score is"
          body: "You can enjoy a friend’s brilliant move even as it finishes you off. Leaderboards make you want to go home. When something you really would like turns out to have other people after it, you may step aside by reflex and tell yourself that you were not that bothered."
        action:
          title: "Stay in for what you want"
          body: "Notice when you are about to withdraw just because somebody else is interested, whether in a role, a time slot or the last good seat. Leave your name in. You can want the thing itself without having any wish to beat them."
          goal: { title: "Put my name in for something", category: career, perWeek: 1 }
      - id: middle
        from: 10
        label: "Competes at chosen things"
        meaning: "You like to win in a few areas, and can lose lightly in the rest."
        motifs: [path, reeds]
        insight:
          title: "Relaxed about bowling, deadly at the quiz"
          body: "You lose cheerfully at most things, which is why the exceptions take people aback. They tend to be wherever you privately think of yourself as the good one. A flash of rivalry is a fairly reliable sign that you have touched something you are proud of."
        action:
          title: "Take a lesson from a rival"
          body: "In the area where losing stings, ask someone slightly better than you how they do one particular thing. It takes a moment’s swallowing of pride. Most people are delighted to be asked, and it is hard to resent a person who is coaching you."
          goal: { title: "Ask someone better for a tip", category: growth, perWeek: 1 }
      - id: high
        from: 15
        label: "Plays to win"
        meaning: "A contest brings out your effort, and coming second bothers you."
        motifs: [path, waterfall]
        insight:
          title: "The swimmer in the next lane has no idea"
          body: "But it is a race, and you are winning it. Having someone to beat draws out effort that you could not find alone. The scoreboard can follow you into places where it does not belong, though, so that a friend’s good news briefly registers as a point against you."
        action:
          title: "Get on the same side"
          body: "Do something with a person you love in which you can only win together: a crossword, a doubles match, dinner for six against the clock. All your drive is still welcome. For once they get to enjoy having it behind them."
          goal: { title: "Take on a challenge as a team", category: love, perWeek: 1 }

  - key: stakes
    name: "Risk with money"
    group: "Hopes and stakes"
    description: "How willing you are to risk a loss for the chance of a larger gain. This describes a leaning and is not financial advice."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Prefers the sure thing"
        meaning: "You would rather keep what you have than risk it for more."
        motifs: [cairn, cabin]
        insight:
          title: "A loss stings more than a win pleases"
          body: "Hot tips and once-in-a-lifetime offers get nowhere with you, and you sleep the better for it. Since any change to your money can feel like a gamble, you may also stay for years with an account or a tariff that is quietly poor value. Familiar and safe are easy to confuse."
        action:
          title: "Look for a gain with no gamble in it"
          body: "Take one regular bill or account and spend ten minutes checking it against an impartial guide. You are only looking, and need not switch. If the same thing is available on better terms, that is just your kind of win."
          goal: { title: "Check one bill or account", category: growth, perWeek: 1 }
      - id: middle
        from: 9
        label: "Risks what can be spared"
        meaning: "You will take a modest chance with money, so long as the essentials are safe."
        motifs: [stepping-stones, boat]
        insight:
          title: "Some money feels more real than other money"
          body: "You would never chance the rent, yet a refund or a birthday gift can seem like counters to play with. Your nerve also moves with the company, rising when a friend has just done well out of something. People seldom mention their losses over dinner, so that evidence comes ready sifted."
        action:
          title: "Price it in days"
          body: "Before taking a chance with any sum, work out how many days of your ordinary living it would cover. That puts windfalls and wages in the same currency. If you could wave those days goodbye with a shrug, it really is spare."
          goal: { title: "Check that I can spare what I risk", category: growth, perWeek: 1 }
      - id: high
        from: 14
        label: "Bold with money"
        meaning: "The chance of a big gain draws you more than the risk of a loss puts you off."
        motifs: [balloon, boat]
        insight:
          title: "The one that got away bothers you most"
          body: "You can shrug off a loss that would keep others awake, while a chance you missed nags for years. Ventures need people with that stomach. Memory tends to keep the wins as proof of judgement and write off the losses as bad luck, so your own record is hard to know."
        action:
          title: "Keep the whole score"
          body: "List every chance you take with money and how it ended, the forgettable ones included, and read it weekly. Keep what you need for living somewhere separate. If you notice yourself staking more to win back a loss, stop and tell someone you trust."
          goal: { title: "Review my gains and losses", category: growth, perWeek: 1 }

  - key: changeability
    name: "Changeable mood"
    group: "What gets to you"
    description: "How often and how quickly your mood shifts in an ordinary day. It is not a screen for any condition."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Steady in mood all day"
        meaning: "Your mood holds steady from hour to hour."
        motifs: [tree, jetty]
        insight:
          title: "Nobody has to check which you has come in"
          body: "People can bring you a request at nine or at five and get much the same reception, which is more restful than they ever tell you. When your mood does move, it moves like a season. A slow slide can be well along before there is any one day bad enough to notice."
        action:
          title: "Compare with three months ago"
          body: "Since yesterday is always much like today, use a longer ruler. Give each week a mark out of ten, and now and then look back along the row. If it has been drifting either way, ask what changed around the time that it began."
          goal: { title: "Give my week a mark out of ten", category: mind, perWeek: 1 }
      - id: middle
        from: 10
        label: "Mood follows the day"
        meaning: "Your mood rises and dips somewhat, usually for reasons you can find."
        motifs: [reeds, boat]
        insight:
          title: "It turned out to be lunch"
          body: "At four o’clock the project is doomed and your colleagues are unbearable. At half past, after a sandwich, they have all improved. Your shifts nearly always have a cause, but the mind prefers a grand explanation to a humble one, and will reach for that first."
        action:
          title: "Rule out the humble causes"
          body: "When your mood drops, run through food, water, fresh air and sleep before you consider anything deeper. See to whichever is most overdue and wait half an hour. Whatever is left after that deserves your proper attention."
          goal: { title: "Check food and rest when my mood dips", category: body, perWeek: 3 }
      - id: high
        from: 15
        label: "Four seasons in a day"
        meaning: "Your mood can change quickly and often, sometimes with no clear cause."
        motifs: [reeds, lantern]
        insight:
          title: "Each mood says that it is here for good"
          body: "The morning’s high spirits accept three invitations, and the afternoon’s gloom wants to cancel the lot. Each feels like the truth while it lasts. It is tiring to live with, but you also have plenty of evidence that a feeling, however total, tends to move on."
        action:
          title: "Get two moods to agree"
          body: "Let no sizeable decision go out until you have looked at it in two different states of mind. Keep meals and bedtime at regular hours meanwhile, as fixed points. If the swings are disrupting your sleep, work or relationships, a doctor is a good person to tell."
          goal: { title: "Revisit a choice in another mood", category: mind, perWeek: 2 }

  - key: fearfulness
    name: "Sense of danger"
    group: "What gets to you"
    description: "How alert you are to physical risks, such as heights, speed and injury. Researchers call it fearfulness."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Not easily frightened"
        meaning: "Physical risks stir little fear in you."
        motifs: [boat, waterfall]
        insight:
          title: "You are the one sent to investigate the noise"
          body: "Ladders, spiders and turbulence leave your pulse much where it was, so you get the jobs that others cannot face. Fear is what reminds most people to fetch the goggles. Without it, the hazard for you is less the big adventure than the quick job done standing on a swivel chair."
        action:
          title: "Let a routine stand in for nerves"
          body: "Choose the riskiest ordinary thing you do, perhaps cycling, driving or using tools, and give it one precaution that you take every time without asking whether it feels necessary. Pilots run their checks on calm days too."
          goal: { title: "Keep to one safety habit", category: body, perWeek: 3 }
      - id: middle
        from: 10
        label: "Respects a real hazard"
        meaning: "Some physical risks make you uneasy, and others you take in your stride."
        motifs: [stepping-stones, lighthouse]
        insight:
          title: "Nervous on the plane, breezy on the drive there"
          body: "Your alarm works, though it listens more for strangeness than for odds. Whatever is rare, dramatic or in someone else’s hands sets it off. The things you do every day, with your own hands on the controls, stopped registering long ago."
        action:
          title: "See your home as a guest would"
          body: "Walk through one room, or think through one regular journey, as if for the first time. Find the thing you have learnt to step over, like the trailing lead or the silent smoke alarm, and put it right while you can still see it."
          goal: { title: "Fix one everyday hazard", category: body, perWeek: 1 }
      - id: high
        from: 15
        label: "Keeps well back from the edge"
        meaning: "You notice physical dangers quickly and give them a wide berth."
        motifs: [lighthouse, cabin]
        insight:
          title: "You have already seen the accident"
          body: "Someone leans on a railing and your stomach drops on their behalf. People are safer for having you about. Each time you avoid something, though, the relief feels like proof that it was dangerous, and over the years the list of things you do not do can lengthen unnoticed."
        action:
          title: "Win back one safe thing"
          body: "Think of something you know to be safe and would like to enjoy, such as the shallow end or the glass lift. Try its mildest version with a patient companion, and stay a little longer than you want to. Repeat that step until it is boring."
          goal: { title: "Practise one safe thing I avoid", category: growth, perWeek: 1 }

  - key: reassurance
    name: "Need for reassurance"
    group: "What gets to you"
    description: "How much you look to other people to tell you that things are all right."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Needs little reassuring"
        meaning: "You assume that all is well unless somebody tells you otherwise."
        motifs: [tree, boat]
        insight:
          title: "No news is good news"
          body: "You can go months without a word from a boss or a friend and suppose that you stand just where you did. It makes you wonderfully low on upkeep. You may run others on the same system, though, and some of them are reading your contented silence as a bad sign."
        action:
          title: "Confirm what goes without saying"
          body: "Tell someone a thing you assume they already know: that their work is fine, that you were not offended, that you like having them around. It will feel redundant to you. Look at their face to see whether it was."
          goal: { title: "Reassure someone unasked", category: love, perWeek: 2 }
      - id: middle
        from: 10
        label: "Likes a little reassurance"
        meaning: "You want a word of reassurance when things are new or uncertain, and one usually does."
        motifs: [bridge, stepping-stones]
        insight:
          title: "‘Does this sound all right to you?’"
          body: "Most of the time you steer by yourself. With a new job, a new person or a delicate message, you like somebody to glance over it. They seldom change a word, and you seldom expected them to. What you were after was a bit of company at the moment of sending."
        action:
          title: "Give your own verdict first"
          body: "Before asking for a second opinion, decide what you think the answer will be. Then ask, and compare. As the matches mount up, you will see which kinds of question you can now sign off alone, and where another eye really adds something."
          goal: { title: "Form my own view before asking around", category: growth, perWeek: 2 }
      - id: high
        from: 15
        label: "Needs to hear it is all right"
        meaning: "Doubts are hard for you to settle until someone else has reassured you."
        motifs: [swans, cabin]
        insight:
          title: "The comfort wears off by teatime"
          body: "They said that they were not annoyed, and for an hour you believed it. Then you began to wonder about the way they said it. Turning to people is a sound instinct, but this kind of doubt can always think of one more question, so answers alone never quite fill it."
        action:
          title: "Let the first answer stand"
          body: "Once you have been reassured, note the words down. When the urge to ask again arrives, give it half an hour and do something absorbing. It often fades unanswered, and each time it does, you learn that you can carry a little uncertainty."
          goal: { title: "Wait before seeking more reassurance", category: mind, perWeek: 3 }

  - key: sentimentality
    name: "Sentimentality"
    group: "What gets to you"
    description: "How easily you are touched by farewells, keepsakes and tender moments."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Dry-eyed at goodbyes"
        meaning: "Occasions and keepsakes stir you little, whatever you feel for the people."
        motifs: [boat, cairn]
        insight:
          title: "You read the card, then recycle it"
          body: "The message has been received, and the affection was never in the cardboard. You move house lightly and leave a party without a speech. For people who do keep their love in objects and occasions, your briskness with those can feel like briskness with them."
        action:
          title: "Honour someone else’s treasure"
          body: "Ask a person close to you about an object or a date that they make a fuss of, and hear the story through. Put the date in your calendar or the object somewhere safe. You can look after a thing purely because it matters to them."
          goal: { title: "Ask about a loved one’s keepsake", category: love, perWeek: 1 }
      - id: middle
        from: 11
        label: "An occasional lump in the throat"
        meaning: "Certain moments and mementoes touch you, while many pass you by."
        motifs: [lantern, jetty]
        insight:
          title: "Fine at the ceremony, undone by a shopping list"
          body: "The official moments for feeling things often find you thinking about the parking. Then you come across someone’s handwriting in a drawer and have to sit down. Because your tender moments tend to happen off schedule and in private, the people concerned may never hear of them."
        action:
          title: "Tell them about the ambush"
          body: "When some small thing unexpectedly touches you, take a picture and send it to the person it concerns, or to someone who knew them. ‘Found this and went a bit soft’ is enough. Coming on no special day, it will mean all the more."
          goal: { title: "Share a moment that touched me", category: love, perWeek: 1 }
      - id: high
        from: 16
        label: "Easily moved"
        meaning: "Farewells, kind gestures and things with a history move you readily."
        motifs: [swans, lantern]
        insight:
          title: "It is never just a mug"
          body: "It is the mug from that kitchen, in that year, with those people. You can be moved by strangers hugging at a station, and you say goodbye to rooms. Those around you rarely doubt that they matter. Your cupboards may be under some strain, as letting go of a thing feels like disloyalty."
        action:
          title: "Bring one keepsake into daylight"
          body: "Take something precious out of its box and use it, frame it or tell somebody its story. If you find one whose story you no longer remember, thank it and let it go. A few things that you see daily hold more than a loft full."
          goal: { title: "Use or share a keepsake", category: love, perWeek: 1 }

  - key: toughness
    name: "Taking criticism"
    group: "What gets to you"
    description: "How easily you shrug off criticism and blunt remarks."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Takes criticism to heart"
        meaning: "A critical remark hurts, and tends to stay with you."
        motifs: [cabin, reeds]
        insight:
          title: "It grows on the way home"
          body: "Criticism seems to skip past the work and land on you, and it gains something with each retelling, so that ‘This part is unclear’ has become ‘You are no good at this’ by bedtime. You may put off opening feedback for days. It hurts partly because you put so much of yourself in."
        action:
          title: "Go back to the actual words"
          body: "A day after a remark has stung, put down exactly what was said, with nothing added. Underneath, note the smallest change that would answer it. That is the whole bill. If there is no change it could be asking for, it was not feedback, and you may bin it."
          goal: { title: "Find the useful part of a criticism", category: mind, perWeek: 1 }
      - id: middle
        from: 9
        label: "Winces, then listens"
        meaning: "Criticism stings for a while, and then you can weigh it."
        motifs: [reeds, stepping-stones]
        insight:
          title: "Outraged on Monday, editing on Tuesday"
          body: "Your first response is a fine speech for the defence, delivered mostly in the shower. A day later you quietly make the change. The process works, but your critic usually sees only the first half, and may conclude that telling you things is not worth the trouble."
        action:
          title: "Let them see Tuesday"
          body: "When you end up using a piece of criticism, go back and say so: ‘I bristled, but you were right about the opening.’ It costs little by then. People who hear that will keep bringing you the truth, and will bring it more gently."
          goal: { title: "Tell someone their feedback helped", category: career, perWeek: 1 }
      - id: high
        from: 14
        label: "Thick-skinned"
        meaning: "You can hear blunt criticism without being much hurt by it."
        motifs: [lighthouse, tree]
        insight:
          title: "You wish they would just say it"
          body: "The long, cushioned run-up is worse for you than anything that comes after it. You can learn quickly from harsh teachers. Gentle ones are easier to miss, since a remark like ‘I did slightly wonder about that’ makes no dent, and may be the strongest thing that person ever says."
        action:
          title: "Turn up the quiet complaints"
          body: "When a tactful person offers a mild reservation, assume that it may be three times the size it sounds. Ask ‘How much does that bother you, out of ten?’ Use the same exchange rate in reverse when it is your turn to comment on them."
          goal: { title: "Follow up a gentle hint", category: social, perWeek: 1 }

  - key: envy
    name: "Pangs of envy"
    group: "What gets to you"
    description: "How much it stings when other people have what you would like."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Seldom envious"
        meaning: "Other people’s good fortune rarely makes you feel worse about your own."
        motifs: [wildflowers, tree]
        insight:
          title: "Their lovely kitchen is just a lovely kitchen"
          body: "You can admire it and go home to yours without its having shrunk. That makes you one of the few people to whom friends can tell good news at full size. Many of them have learnt to play their successes down, and may not realise that with you there is no need."
        action:
          title: "Ask for the long version"
          body: "When someone mentions a success in passing, stop them and get the whole story. Where were they when they heard? Who did they tell first? Reliving it with a listener who is simply glad is nearly as good as the thing itself."
          goal: { title: "Celebrate someone’s good news", category: social, perWeek: 1 }
      - id: middle
        from: 9
        label: "Glad for them, with a twinge"
        meaning: "You sometimes feel a pang at another person’s luck, alongside being pleased."
        motifs: [reeds, bridge]
        insight:
          title: "It is never the film stars"
          body: "A stranger’s yacht leaves you cold. It is the person from your own year, with the thing you nearly went for, who makes you go quiet for a moment. The pleasure you feel for them is real too. The two feelings can share a room without either being a lie."
        action:
          title: "Find out what the twinge is pointing at"
          body: "Narrow it down until you have the exact ingredient. Is it their job, or only that they work outdoors? Their house, or the friends round the table? Then look for a small helping of that ingredient that you could have this week."
          goal: { title: "Turn envy into one small step", category: growth, perWeek: 1 }
      - id: high
        from: 14
        label: "Stung by comparison"
        meaning: "Seeing what others have often leaves you feeling left behind."
        motifs: [lantern, path]
        insight:
          title: "You are up against a person who does not exist"
          body: "They have one friend’s career, another’s marriage and a third one’s hair. No real life could match that collage, including the lives that it was cut from. Envy is a lonely feeling because so few admit to it, and mostly it shows how much you still hope for."
        action:
          title: "Close one shop window"
          body: "Notice which feed, or which time of day, most reliably leaves you feeling behind, and take a week off from it. Spend the first ten minutes you save on something of your own that is growing. Muting someone is no unkindness, and they will never know."
          goal: { title: "Swap comparing for my own project", category: mind, perWeek: 3 }

  - key: senses
    name: "Sensory sensitivity"
    group: "What gets to you"
    description: "How much noise, light, smells and textures affect you. It is not a screen for any condition."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Comfortable almost anywhere"
        meaning: "Noise, glare and small discomforts hardly register with you."
        motifs: [tree, boat]
        insight:
          title: "‘What buzzing?’"
          body: "You can read beside a building site and sleep with the light on, which makes you an easy traveller and an easy guest. When a companion wants to change tables for the second time, it can look like fussing. They are sitting in what is, for them, a much louder room."
        action:
          title: "Give away the choice of seat"
          body: "As it makes so little difference to you, let the more sensitive person pick the table, the volume or the lighting, and offer before they have to ask. It is one of the cheapest kindnesses open to you, and spares them feeling like a nuisance."
          goal: { title: "Let someone else set the volume", category: love, perWeek: 2 }
      - id: middle
        from: 10
        label: "Notices the din when tired"
        meaning: "You can put up with busy surroundings for a time, though they wear on you."
        motifs: [reeds, jetty]
        insight:
          title: "You only hear the fan when it stops"
          body: "Then your shoulders drop, and you realise that you had been bracing for an hour. You can screen things out, but the screening uses something up. By evening, the same radio that was cheerful at breakfast can make a simple question from a loved one feel like one thing too many."
        action:
          title: "Switch off one layer"
          body: "At the point in the day when you tend to get frayed, count what is running: screens, fans, overhead lights, a tight waistband. Get rid of one or two before you do anything else, and see how much of the mood goes with them."
          goal: { title: "Turn down the background", category: body, perWeek: 4 }
      - id: high
        from: 15
        label: "Finely tuned senses"
        meaning: "Sounds, lights, smells and textures reach you strongly and can tire you out."
        motifs: [heron, cabin]
        insight:
          title: "The supermarket is a day’s work"
          body: "The lights, the bleeps, the cold aisle and somebody’s aftershave all arrive at once, with no way to turn them down. Needing to lie still afterwards makes perfect sense. The same fine tuning may be why clean sheets or rain on a roof give you so much."
        action:
          title: "Equip yourself for the worst hour"
          body: "Identify the most jangling regular part of your week and change one thing about it. Go at a quieter time, wear the softest thing you own or carry earplugs for wherever they are safe. Treat it as you would a coat in cold weather, needing no apology."
          goal: { title: "Soften one harsh setting", category: body, perWeek: 3 }

  - key: politeness
    name: "Politeness"
    group: "Close to others"
    description: "How much care you take over courtesies and not imposing on people."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Skips the ceremony"
        meaning: "You get to the point, with few formal courtesies."
        motifs: [path, waterfall]
        insight:
          title: "Your whole email is ‘Yes’"
          body: "To you, leaving out the padding shows that you are at ease and value the other person’s time. Those who know you take it that way. For those who do not, the little phrases are how they tell that nothing is wrong, and they may spend a while studying your full stop."
        action:
          title: "Spend five words on the stranger"
          body: "With anyone new, junior or serving you, add their name or a greeting at the front and a thank-you at the end. Leave the middle as brisk as you like. It takes three seconds and saves them wondering what they did."
          goal: { title: "Add a greeting and a thank-you", category: social, perWeek: 4 }
      - id: middle
        from: 12
        label: "Courteous without fuss"
        meaning: "You mind your manners where they are expected, and relax them elsewhere."
        motifs: [bridge, campfire]
        insight:
          title: "The bus driver gets your best manners"
          body: "Out in the world you thank people and wait your turn. At home it may be ‘Move’ and ‘Where’s the charger?’ Dropping the forms is a mark of closeness, and mostly a comfortable one. Still, it can mean that those who do the most for you hear the least about it."
        action:
          title: "Treat someone close like a guest"
          body: "For one meal or phone call, give a person you know very well the courtesy you would show a visitor. Look up when they arrive, ask before you take, let them finish. Say nothing about it, and see whether the tone comes back to you."
          goal: { title: "Use my best manners at home", category: love, perWeek: 2 }
      - id: high
        from: 17
        label: "Unfailingly polite"
        meaning: "You take great care to be courteous and to put nobody out."
        motifs: [swans, bridge]
        insight:
          title: "You have apologised to a door"
          body: "Consideration is so ingrained that it runs even when nobody is there. People feel respected around you, whatever their station. Your requests can be so softly wrapped, however, that ‘No rush at all, only if you have a moment’ gets taken at its word."
        action:
          title: "Trade a sorry for a thank-you"
          body: "Where you would write ‘So sorry to bother you’, try ‘Thank you for looking at this’, and give the real date by which you need it. It is every bit as gracious, and it lets the other person help you properly."
          goal: { title: "Ask without apologising", category: social, perWeek: 3 }

  - key: forgiveness
    name: "Letting bygones go"
    group: "Close to others"
    description: "How readily your goodwill returns after someone has wronged you. Researchers call it forgiveness."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Slow to forget a wrong"
        meaning: "Once someone has hurt you, your goodwill is slow to come back."
        motifs: [cairn, lighthouse]
        insight:
          title: "You could give the date and the wording"
          body: "What people do tells you who they are, and you see no reason to throw that knowledge away. You are rarely caught twice. The upkeep falls on you, though: they are out buying groceries while you are having the argument again, word for word, on an otherwise pleasant walk."
        action:
          title: "Keep the lesson, shorten the file"
          body: "Boil one old grievance down to the sentence it taught you, such as ‘I don’t lend to him.’ When the replay starts, say the sentence and turn to what is in front of you. You owe nobody forgiveness or renewed contact. This is only to get your walk back."
          goal: { title: "Set an old grievance aside", category: mind, perWeek: 3 }
      - id: middle
        from: 10
        label: "Thaws after an apology"
        meaning: "You can let a hurt go, given some time and a sign that it was understood."
        motifs: [bridge, stepping-stones]
        insight:
          title: "All it would take is one sentence"
          body: "A real ‘I’m sorry’ melts you surprisingly fast. Until it comes, you stay perfectly civil and about two degrees cooler. The snag is that two degrees is hard to detect, and some of the people you are waiting on have no idea that there is anything to apologise for."
        action:
          title: "Look for the apology in disguise"
          body: "Think of a small coolness that you are keeping up, and ask whether the person has already tried to mend it in their own dialect, with a cup of tea, a favour or a silly link. If they have, and it is enough, answer warmly."
          goal: { title: "Accept a small peace offering", category: love, perWeek: 1 }
      - id: high
        from: 15
        label: "Soon friends again"
        meaning: "Your warmth returns quickly after a hurt, often without being asked for."
        motifs: [wildflowers, bridge]
        insight:
          title: "Your friends are still angry on your behalf"
          body: "You told them the whole story on Monday, and by Saturday you are having lunch with the villain. Staying cold is more effort than you can keep up, so people can make mistakes near you and recover. Sometimes your warmth is back so soon that they never learn it hurt."
        action:
          title: "Let the apology finish"
          body: "When someone starts to say sorry, hold back your ‘Oh, don’t worry’ until they have reached the end. Then try ‘Thank you. It did sting, and we’re all right.’ You are just as forgiving, and they leave knowing what to do differently."
          goal: { title: "Hear an apology out before I reassure", category: social, perWeek: 1 }

  - key: gentleness
    name: "Making allowances"
    group: "Close to others"
    description: "How mildly you judge other people’s faults and slips. Researchers call it gentleness."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "An exacting judge"
        meaning: "You notice people’s shortcomings quickly and do not readily excuse them."
        motifs: [heron, lighthouse]
        insight:
          title: "The commentary never quite switches off"
          body: "The misplaced apostrophe, the dithering at the ticket gate, the way that man is loading the dishwasher: you cannot help seeing how it should be done. Your good opinion is prized because it is scarce. It can be wearing, though, to live in a world so full of people getting things wrong."
        action:
          title: "Use that eye on what they do well"
          body: "Choose someone who regularly falls short in your view, and study them until you find a thing they do better than you. Be as rigorous as you would about a fault. You need not mention it, though you may find that you want to."
          goal: { title: "Spot what someone does better", category: social, perWeek: 2 }
      - id: middle
        from: 11
        label: "Lenient, bar a few things"
        meaning: "You excuse most failings, and are stern about one or two."
        motifs: [reeds, cairn]
        insight:
          title: "Everyone has one unforgivable small crime"
          body: "You can overlook mess, forgetfulness and long stories, and then somebody is late, or boastful, and you are merciless. The fault that you cannot excuse is often one you work hard never to commit. It is galling to watch another person help themselves to what you go without."
        action:
          title: "Remember what you get let off"
          body: "When your pet hate appears, call to mind a habit of your own that people kindly put up with. Consider the two a fair swap, just for today. If you cannot think of one, anybody who has lived with you will be glad to help."
          goal: { title: "Let one pet hate go by", category: social, perWeek: 2 }
      - id: high
        from: 16
        label: "Goes easy on people"
        meaning: "You readily find a kind explanation for other people’s failings."
        motifs: [swans, reeds]
        insight:
          title: "‘They’re probably having a hard day’"
          body: "The waiter forgets you twice and you end up worrying about him. People try things in front of you that they would not risk before a sterner audience. When they ask what you think and you say that it is lovely, they are comforted, but they may not be much the wiser."
        action:
          title: "Offer one thing to improve"
          body: "When someone really asks for your opinion, give your honest praise and then a single suggestion. You are the ideal person to hear it from, since nobody could suspect you of enjoying it. Trust them to be able to use it."
          goal: { title: "Give one useful suggestion", category: career, perWeek: 1 }

  - key: flexibility
    name: "Willingness to bend"
    group: "Close to others"
    description: "How easily you give up your own way of doing things when others want theirs. Researchers call it flexibility."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Not easily budged"
        meaning: "Once you have settled on a way, you hold to it under pressure."
        motifs: [tree, lighthouse]
        insight:
          title: "Pushing only sets you firmer"
          body: "You might have been only fairly sure when the discussion began, and after ten minutes of being urged, you are certain. That backbone is precious when the crowd is wrong. You do change your mind, but generally later, alone, and in a way that lets it have been your idea."
        action:
          title: "Leave yourself a side door"
          body: "When you feel your heels going in, say ‘Let me think about it’ and end the discussion there. Away from the pushing, ask whether you care about the matter itself or only about not being moved. Come back with whichever answer you find."
          goal: { title: "Rethink one stand in private", category: growth, perWeek: 1 }
      - id: middle
        from: 10
        label: "Bends for a good reason"
        meaning: "You will change your way when someone makes a case, though not just because they ask."
        motifs: [bridge, reeds]
        insight:
          title: "It is all in how you are asked"
          body: "Consulted beforehand, you will agree to almost anything sensible. Informed afterwards, you can find yourself fighting for an arrangement that you never much liked. What you are defending at those times is your say in the matter, and the other person is left puzzling over the curtains."
        action:
          title: "Say what would win you over"
          body: "When you are asked to do something another way and feel unconvinced, name the one thing that you need to keep: ‘I can do the later train, so long as we eat first.’ It saves the other person from arguing at random, and often they can simply give you it."
          goal: { title: "Name what I need in order to agree", category: social, perWeek: 1 }
      - id: high
        from: 15
        label: "Happy to fit in with others"
        meaning: "You adjust readily to other people’s methods and wishes."
        motifs: [reeds, swans]
        insight:
          title: "You are the piece that makes the puzzle fit"
          body: "When five diaries clash, yours is the one that moves. Usually you really are content either way, and groups run on people like you. But each small adjustment is so reasonable that you can arrive at a whole week, or a whole living room, in which nothing was your choice."
        action:
          title: "Keep one thing that does not move"
          body: "Choose a single fixture that does you good, like a class or a slow Sunday morning, and treat it as you would a train time. When asked to shift it, say ‘I can’t do then’ and offer two other slots. Bend on the rest as happily as ever."
          goal: { title: "Keep my one fixed appointment", category: mind, perWeek: 1 }

  - key: nurturance
    name: "Helping things grow"
    group: "Close to others"
    description: "How much you enjoy the ongoing care of people, animals or plants. Researchers call it nurturance."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Prefers not to be leaned on"
        meaning: "Being depended on from day to day holds little appeal for you."
        motifs: [boat, birds]
        insight:
          title: "You are happy to hand the baby back"
          body: "You like people best when they can run themselves, and you pay them the compliment of assuming that they can. Nobody feels smothered by you. When life does put someone in your care, you may do it properly and get no glow from it, which is nothing to be ashamed of."
        action:
          title: "Give in the form that suits you"
          body: "Offer the kind of care that ends with the other person needing you less. Show them how to do it, set up the system or introduce them to the right contact. Twenty minutes of that can be worth weeks of fussing."
          goal: { title: "Show someone how to do something", category: social, perWeek: 1 }
      - id: middle
        from: 11
        label: "Looks after a chosen few"
        meaning: "You enjoy looking after a few people or things, so long as there is time off."
        motifs: [cabin, wildflowers]
        insight:
          title: "An excellent nurse for about three days"
          body: "You bring the soup and plump the pillows with real tenderness. Somewhere around day four you start to feel that the patient could be making more of an effort. Your care is sincere and it comes from a tank, so the impatience mostly tells you the level is low."
        action:
          title: "Arrange relief before you need it"
          body: "Whoever or whatever depends on you, fix a regular stretch when you are off duty and, if need be, someone else is on. Take it even in the weeks when you feel fine. You will come back as the version of you that enjoys the job."
          goal: { title: "Take some time off from caring", category: mind, perWeek: 1 }
      - id: high
        from: 16
        label: "Loves to look after others"
        meaning: "Caring for someone and watching them come on is one of your great satisfactions."
        motifs: [tree, wildflowers]
        insight:
          title: "The new starter and the half-dead fern"
          body: "Both somehow end up with you, and both are doing much better. You have the patience for growth too slow for others to see. The difficult moment is the one you were working towards, when they can manage alone and your hands do not know what to do."
        action:
          title: "Sit on your hands for a minute"
          body: "When someone you look after is struggling with a thing that is safe to get wrong, wait before stepping in. Ask ‘What have you thought of trying?’ and let them try it. Your confidence in them is the next thing they need from you."
          goal: { title: "Let someone work it out themselves", category: love, perWeek: 2 }

  - key: astuteness
    name: "Reading the room"
    group: "Close to others"
    description: "How much you feel you pick up of hints, alliances and what goes unsaid. It is your own impression, and does not test your accuracy."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Goes by what is said"
        meaning: "You attend to people’s words more than to hints and undercurrents."
        motifs: [path, cairn]
        insight:
          title: "‘Wait, those two aren’t speaking?’"
          body: "You had a perfectly nice evening, and learn on the way home that it was full of drama. Taking people at their word keeps you out of a lot of intrigue, and many find it a relief. It is unfair, but real, that some will hold you to requests they never actually made."
        action:
          title: "Tell people how to reach you"
          body: "Let those around you know, cheerfully, that hints are wasted on you and plain words are welcome. At the end of a conversation that matters, ask ‘Is there anything you were hoping I’d pick up on?’ Asking is more accurate than anybody’s guessing."
          goal: { title: "Ask what I might have missed", category: social, perWeek: 2 }
      - id: middle
        from: 12
        label: "Senses when something is up"
        meaning: "You often notice an undercurrent, without always knowing what it is about."
        motifs: [reeds, lantern]
        insight:
          title: "The penny drops on the stairs"
          body: "At the time you only register that a pause was slightly long. An hour later you see what they were getting at. With a signal but no explanation, the handiest theory is that it was something you did, when most people’s odd moments are about matters you have never heard of."
        action:
          title: "Mention it without solving it"
          body: "If someone seems not quite themselves, say only what you noticed, in private: ‘You went a bit quiet earlier. All OK?’ Later the same day is fine. You do not need to have worked out the reason, because they already know it."
          goal: { title: "Gently ask about what I noticed", category: social, perWeek: 1 }
      - id: high
        from: 17
        label: "Hears what goes unsaid"
        meaning: "You feel that you quickly pick up hints, tensions and who stands where."
        motifs: [heron, lighthouse]
        insight:
          title: "You knew before the announcement"
          body: "Who glanced at whom, who stopped saying ‘we’: you follow a second conversation running under the first. It lets you spare people many awkward moments. Your hits are memorable and your misses mostly go undiscovered, so a guess can come to feel exactly like something you were told."
        action:
          title: "Test one reading"
          body: "Before you act on what you think somebody feels, put it to them as a question that is easy to deny: ‘I may be wrong, but would you rather not go?’ Accept their answer. Being corrected now and then is what keeps a good instrument true."
          goal: { title: "Check a hunch with the person", category: social, perWeek: 2 }

  - key: romanticism
    name: "Romanticism"
    group: "Close to others"
    description: "How much you are drawn to the idea of great love and its gestures, whether or not you have or want a partner."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Practical about love"
        meaning: "Grand passion and romantic gestures hold little appeal for you."
        motifs: [windmill, tree]
        insight:
          title: "Love is a de-iced windscreen"
          body: "Roses on the appointed day strike you as a triumph of marketing. You believe in what people do for each other on wet Wednesdays, and that kind of affection wears well. For some of those you care about, though, the very uselessness of a gesture is what makes it speak."
        action:
          title: "Do something with no practical value"
          body: "Give someone dear to you a small thing that solves no problem: a note in a coat pocket, or the pastry that they once mentioned. It can cost nothing and needs no speech. All it says is that you thought of them when you did not have to."
          goal: { title: "Make one needless, fond gesture", category: love, perWeek: 1 }
      - id: middle
        from: 10
        label: "A romantic on the quiet"
        meaning: "You have a soft spot for romance, and keep a realistic eye on it."
        motifs: [lantern, swans]
        insight:
          title: "You scoff at the film and watch to the end"
          body: "You know that lasting love is mostly kindness and logistics. Still, when you say ‘Don’t go to any trouble’ about your birthday, a small part of you hopes to be disobeyed. People tend to believe the sensible voice, since it is the one that does the talking."
        action:
          title: "Make a small occasion"
          body: "Let the other voice have an evening. Light the candle, use the good glasses or take the long way by the river, with a partner, a friend or by yourself. If anyone asks, admit that you like this sort of thing. Now they know."
          goal: { title: "Turn an evening into an occasion", category: love, perWeek: 1 }
      - id: high
        from: 15
        label: "A wholehearted romantic"
        meaning: "You believe in great love, and delight in its stories and gestures."
        motifs: [swans, balloon]
        insight:
          title: "You always ask how they met"
          body: "To you, love is the main plot, and you can make a person feel like the only one in the room. The stories you grew up on tend to stop at the kiss. That leaves little guidance for the long, ordinary middle, where a dull month can be mistaken for a sign."
        action:
          title: "Find the love story in the small print"
          body: "Look out for one unglamorous act of devotion, in your own life or a couple you know: the saved last slice, the wait outside the dentist. Give it the attention you would give a scene in a film. If it was done for you, say that you saw."
          goal: { title: "Notice an everyday act of love", category: love, perWeek: 3 }

  - key: simplicity
    name: "Simple tastes"
    group: "Conscience and fitting in"
    description: "How little you are drawn to luxury and the signs of success. Researchers call it greed avoidance, though liking fine things is not greed."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Enjoys the finer things"
        meaning: "Luxury and the signs of doing well have a real pull for you."
        motifs: [balloon, swans]
        insight:
          title: "You can tell the difference, unfortunately"
          body: "The weight of a good coat or the hush of a smart hotel gives you real pleasure, and a sense of having got somewhere. The nuisance is how quickly a treat becomes the standard. What thrilled you two years ago is now merely what you have, and only going without it would register."
        action:
          title: "Revisit something you once longed for"
          body: "Get out a possession that you wanted badly before you owned it. Clean it, use it properly and recall what it was like to covet it. Do this before browsing for anything new, and see how much of the appetite it satisfies."
          goal: { title: "Enjoy a good thing I already own", category: mind, perWeek: 2 }
      - id: middle
        from: 11
        label: "One or two luxuries"
        meaning: "You are content with ordinary things on the whole, and like the best in a few."
        motifs: [cabin, wildflowers]
        insight:
          title: "Ancient phone, excellent coffee"
          body: "You have a couple of things on which you will not compromise, and are happy with the basic version of the rest. Your wants are mostly your own. They can swell for a day or two after a visit to a better-off friend, when your perfectly good sofa suddenly looks apologetic."
        action:
          title: "Would you want it if nobody saw?"
          body: "When you feel the pull of an upgrade, picture owning it on the condition that no one could ever know. Some wishes come through that untouched, and those are your real luxuries. Let the others wait a fortnight and see if they are still there."
          goal: { title: "Question one wish to upgrade", category: growth, perWeek: 1 }
      - id: high
        from: 16
        label: "Content with the plain version"
        meaning: "Luxury and status symbols mean little to you."
        motifs: [cabin, jetty]
        insight:
          title: "You are impossible to buy presents for"
          body: "You could not say what car your neighbour drives, and what you have seems to you to be enough. Wanting little gives you a freedom that a pay rise seldom buys. It can also make you cheap to employ, since you may not ask for money that you have no plans to spend."
        action:
          title: "Decide what money is for"
          body: "Name what you would like more of, if it is not things: free Fridays, a cushion against bad luck, the means to help someone. Put a little time or money towards it each week. It gives you a reason to ask for your fair share."
          goal: { title: "Put something towards what I value", category: growth, perWeek: 1 }

  - key: conformity
    name: "Going with the group"
    group: "Conscience and fitting in"
    description: "How much you take your cue from what the people around you do. Researchers call it conformity."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Unswayed by the crowd"
        meaning: "What everyone else is doing has little effect on what you do."
        motifs: [boat, lighthouse]
        insight:
          title: "Yours is the one hand that stays down"
          body: "Being outnumbered does not feel to you like an argument. Often somebody thanks you afterwards for saying what they did not dare to. What you may undervalue is that much joining in is not about being right at all, and the silly hat is only a way of saying ‘I’m with you.’"
        action:
          title: "Wear the silly hat"
          body: "Go along with one harmless group custom that you would normally sit out, such as the shared order or the birthday song. It costs you no principle. People who have seen you join in will listen differently on the day that you refuse."
          goal: { title: "Join in with a harmless custom", category: social, perWeek: 1 }
      - id: middle
        from: 9
        label: "Fits in, up to a line"
        meaning: "You follow the group in small things, and can part from it when you must."
        motifs: [bridge, reeds]
        insight:
          title: "You would gladly be the second to object"
          body: "You check what people are wearing and split the bill without a murmur. When something seems really wrong, you look round for another doubtful face, and if you find one, you speak. The difficulty is that the other doubters are wearing the same agreeable expression as you."
        action:
          title: "Send up a small flare"
          body: "You can find your allies without making a stand. Try ‘Is anyone else not quite sure about this?’ and leave a few seconds of silence. If nobody stirs, little is lost. More often, someone lets out a breath and says that they were wondering too."
          goal: { title: "Voice one small doubt in a group", category: career, perWeek: 1 }
      - id: high
        from: 14
        label: "Likes to be in step"
        meaning: "You feel most comfortable doing as the people around you do."
        motifs: [birds, swans]
        insight:
          title: "‘What’s everyone else having?’"
          body: "You pick up the customs of a new place quickly and seldom put a foot wrong. Moving with others feels good, and the crowd is often right. Since you take on the habits of whoever surrounds you, your choice of company is also a choice about your spending, your bedtime and your opinions."
        action:
          title: "Choose a current going your way"
          body: "Think of a habit you would like to have, and spend time with a group for whom it is simply normal: a walking club, a library table, a choir. Your wish to fit in will then do the work that other people need willpower for."
          goal: { title: "Spend time with a group I admire", category: growth, perWeek: 1 }

  - key: authority
    name: "Respect for authority"
    group: "Conscience and fitting in"
    description: "How readily you accept the word of people in charge."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Unimpressed by rank"
        meaning: "A title or position earns no special deference from you."
        motifs: [birds, lighthouse]
        insight:
          title: "The director is just another person"
          body: "A badge tells you what someone is responsible for, and you will decide for yourself whether they are any good. Secure leaders tend to treasure you. Less secure ones hear your ordinary questions as challenges, especially with an audience, and then defend a decision they might have changed."
        action:
          title: "Ask what they can see from there"
          body: "When an instruction seems foolish, catch the person alone and ask what they are having to juggle. There may be a constraint that you knew nothing about. If there is not, they can now back down without anyone watching."
          goal: { title: "Ask the reason behind an instruction", category: career, perWeek: 1 }
      - id: middle
        from: 10
        label: "Respectful, with questions"
        meaning: "You generally go along with those in charge, while keeping your own opinion."
        motifs: [bridge, cairn]
        insight:
          title: "You think of the question in the car park"
          body: "In the room with the doctor or the manager, it all sounds reasonable and you nod. Your independent mind comes back on a few minutes after you leave. So your best objections tend to be heard by friends and family, who are in no position to do anything about them."
        action:
          title: "Take two questions in with you"
          body: "Before an appointment or a meeting with someone senior, put two questions on a slip of paper and hold it where they can see. ‘What are the other options?’ is nearly always a good one. The paper will speak up even if you are busy nodding."
          goal: { title: "Take two questions to a meeting", category: growth, perWeek: 1 }
      - id: high
        from: 15
        label: "Trusts those in charge"
        meaning: "You assume that people in authority have their reasons, and follow their lead."
        motifs: [lighthouse, path]
        insight:
          title: "‘I expect they know what they’re doing’"
          body: "You take the full course, follow the diversion signs and do not make the organiser’s life harder. Much of the world works because of that. But the people in charge are often tired and missing a fact, and they may be counting on someone like you to mention it."
        action:
          title: "Treat speaking up as part of the service"
          body: "When something from above does not match what you can see, pass on the fact: ‘You may already know this, but the hall is booked that day.’ The decision stays with them. And if a caller claims to be official, ring back on a number you have found yourself."
          goal: { title: "Tell someone in charge what I noticed", category: career, perWeek: 1 }

  - key: guilt
    name: "Prick of conscience"
    group: "Conscience and fitting in"
    description: "How readily you feel bad about something you have done or left undone. Researchers call it guilt proneness."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Travels light on guilt"
        meaning: "Your slips and oversights seldom weigh on you."
        motifs: [birds, boat]
        insight:
          title: "Done is done"
          body: "You cannot see who is helped by your feeling terrible, and attempts to guilt you into things fall flat. That leaves you free to say no. Since nothing nags at you after a slip, though, you can have moved on entirely while the other person is still waiting for it to be mentioned."
        action:
          title: "Repair it without the anguish"
          body: "Look back over the week for anyone who was put out by something you did. Acknowledge it in a sentence and offer something practical: ‘I left you with the clearing up, so next time is mine.’ Making amends works perfectly well without suffering first."
          goal: { title: "Put right one small slip", category: social, perWeek: 1 }
      - id: middle
        from: 12
        label: "Likes to put things right"
        meaning: "You feel it when you have let someone down, and it passes once you have put it right."
        motifs: [bridge, stepping-stones]
        insight:
          title: "The unanswered message gets heavier"
          body: "Your conscience is a reasonable one: it prods, you fix the thing and it stops. It only goes wrong when the discomfort makes you avoid the person. Then a reply that was two days late becomes two months late, and seems to need a better excuse with every week."
        action:
          title: "Skip the excuse"
          body: "Get in touch with someone you have been sheepishly avoiding. Give the delay five words at most and go straight on to what you would have said in the first place. They are far more likely to be pleased than to be counting."
          goal: { title: "Send one overdue reply", category: social, perWeek: 1 }
      - id: high
        from: 17
        label: "A tender conscience"
        meaning: "Even small or accidental wrongs can trouble you for a long time."
        motifs: [lantern, cabin]
        insight:
          title: "You apologise and they cannot remember it"
          body: "You have been carrying that remark since March. People can trust you completely, since you police yourself more closely than they ever would. But the feeling does not check its facts, and it can fire just as hard when you have only disappointed someone, or rested, or said a reasonable no."
        action:
          title: "Hold a short, fair hearing"
          body: "When guilt arrives, ask whether you would think a friend had done wrong by acting just as you did. If so, make one repair and call the matter closed. If not, let the feeling be there without obeying it, and carry on with your day."
          goal: { title: "Judge myself as I would a friend", category: mind, perWeek: 3 }

  - key: adjusting
    name: "Suiting the company"
    group: "Conscience and fitting in"
    description: "How much you adjust your manner to the people you are with. Researchers call it self-monitoring."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "The same in every room"
        meaning: "Your manner changes little, whoever you are with."
        motifs: [tree, cairn]
        insight:
          title: "Your boss and your oldest friend know one person"
          body: "You have no versions to keep track of, and people who like you can be sure of what they are liking. Adjusting your manner may feel a bit like lying. The result is that where you fit, you fit beautifully, and where you do not, there is nothing to cushion it."
        action:
          title: "Translate, and keep the meaning"
          body: "Before explaining something that matters, think about what this particular listener cares about, and begin from there. Change only the order and the examples. You would do as much for someone who spoke another language, and be no less yourself."
          goal: { title: "Start from my listener’s concern", category: social, perWeek: 2 }
      - id: middle
        from: 11
        label: "Adapts a little to the company"
        meaning: "You adapt your manner somewhat, and stay recognisable throughout."
        motifs: [bridge, reeds]
        insight:
          title: "The same story, edited for your grandmother"
          body: "You turn some things up and others down without ever feeling that you are in costume. Over time, though, each circle comes to know a set selection. Colleagues may have no idea that you are funny, and your family may never have seen you being good at your job."
        action:
          title: "Carry something across"
          body: "Take a side of yourself that lives in one part of your life and let it out briefly in another. Mention the hobby at work, or tell someone at home about a problem you solved. People usually like the extra room in you."
          goal: { title: "Show someone another side of me", category: social, perWeek: 1 }
      - id: high
        from: 16
        label: "A social chameleon"
        meaning: "You shift your manner a good deal to suit each audience."
        motifs: [reeds, birds]
        insight:
          title: "The thought of all your friends in one room"
          body: "It is faintly alarming, since which of you would attend? You can get on with nearly anyone, catching their pace and their humour within minutes. It is a real skill and also real work, and after a day of it you may be unsure what you yourself thought of anything."
        action:
          title: "Notice where you stop adjusting"
          body: "Think about who leaves you least tired, the person with whom you forget to watch how it is going. Spend an hour with them, and notice what you talk about and how you sound. That is a useful home note to tune back to."
          goal: { title: "Spend time where I need no act", category: love, perWeek: 1 }

  - key: perfectionism
    name: "Getting it just right"
    group: "Everyday habits"
    description: "How much you check and polish before you call something finished. Often called perfectionism."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Rough and ready"
        meaning: "Once a thing works, you are happy to leave the finish as it is."
        motifs: [boat, windmill]
        insight:
          title: "The shelf is up, and nearly level"
          body: "You finish three things while a polisher is still choosing a font, and most of the time nobody can tell. The exceptions are the few occasions when a stranger has only the surface to go on. There, one wrong name can be taken as news about everything underneath."
        action:
          title: "Polish just the front door"
          body: "For something that will be judged by a person who does not know you, give five extra minutes to the part they meet first: the opening lines, the top figure, their name. Read it aloud once. The rest can stay as it is."
          goal: { title: "Give one thing a final read", category: career, perWeek: 2 }
      - id: middle
        from: 11
        label: "Polishes what will be seen"
        meaning: "You take pains over some things and can let others go out as they are."
        motifs: [cairn, stepping-stones]
        insight:
          title: "An hour on the slide, a minute on the sum"
          body: "You can be meticulous and you can be quick, which is the right pair of tools. The care does not always go where the stakes are, however. It tends to drift towards whichever part is pleasant to fiddle with, while the awkward part gets a brisk ‘That’ll do.’"
        action:
          title: "Grade the job before you begin"
          body: "Ask where a mistake would really cost something, and do that part first, with your best attention. Label the remainder ‘tidy’ or ‘rough’ and hold yourself to the label. Deciding beforehand stops enjoyment from posing as importance."
          goal: { title: "Give my best care to the vital part", category: career, perWeek: 2 }
      - id: high
        from: 16
        label: "Polishes every detail"
        meaning: "You find it hard to let something go until every detail is right."
        motifs: [heron, cairn]
        insight:
          title: "They admire the room, you see the corner"
          body: "There is a patch behind the door where the paint ran, and you will be pointing it out to guests for years. Your work is often excellent. The last few improvements take as long as all the rest, though, and are usually visible to an audience of one."
        action:
          title: "Send one out a pass early"
          body: "With something of low stakes, stop one round of checking sooner than feels right, and let it go with no apology attached. Note what you expect to happen, then see what does. You are finding out how much of the effort anyone receives."
          goal: { title: "Skip one last round of checking", category: growth, perWeek: 2 }

  - key: planfulness
    name: "Planning ahead"
    group: "Everyday habits"
    description: "How far in advance you work out your days, meals and journeys."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Works it out on the day"
        meaning: "You make few arrangements in advance."
        motifs: [boat, birds]
        insight:
          title: "Dinner is decided at the open fridge"
          body: "You cannot know on Sunday what you will feel like on Thursday, so why pretend? You have become very resourceful as a result. But some things are handed out to whoever asks first, and you may be paying a standing charge in dear tickets and friends who were already booked."
        action:
          title: "Plan only what sells out"
          body: "Once a week, look ahead for the one thing that will be gone or cost double if you leave it: a train, an appointment, a busy friend. Secure that and close the calendar. Everything that is still available on the day can be left to the day."
          goal: { title: "Book one thing ahead", category: growth, perWeek: 1 }
      - id: middle
        from: 11
        label: "Plans in outline"
        meaning: "You arrange the main things ahead and fill in the rest as you go."
        motifs: [path, stepping-stones]
        insight:
          title: "The events are in the diary, the joins are not"
          body: "You know about the party on Saturday. What was never written down is buying the present, or how you will get there from the other thing. Your rushed moments mostly happen in these gaps, on days that looked quite manageable from a distance."
        action:
          title: "Walk through one busy day"
          body: "Take the fullest day of the coming week and play it in your mind from waking to bed. At each change of scene, ask what you need to be holding and how you got there. Whatever makes you say ‘Ah’ goes in the diary."
          goal: { title: "Rehearse my busiest day", category: growth, perWeek: 1 }
      - id: high
        from: 16
        label: "Three steps ahead"
        meaning: "You work things out well in advance, often with a fallback."
        motifs: [path, lighthouse]
        insight:
          title: "You have read the menu already"
          body: "You also know where to park, and where to go if it is shut. Other people have lovely, carefree days inside your arrangements. The habit of living slightly ahead is hard to switch off, so that during the lunch you planned so well, you may be busy with the journey home."
        action:
          title: "Clock off once it has begun"
          body: "When an occasion that you arranged is under way, set an alarm for the next moment at which anything needs deciding. Until it rings, you are a guest. Each time your mind runs ahead, remind it that the alarm has that covered, and taste your food."
          goal: { title: "Relax into something I planned", category: mind, perWeek: 1 }

  - key: punctuality
    name: "Punctuality"
    group: "Everyday habits"
    description: "How reliably you arrive at the time agreed. What counts as late differs from place to place."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Runs on elastic time"
        meaning: "You often arrive later than you meant to."
        motifs: [reeds, boat]
        insight:
          title: "It took twelve minutes once"
          body: "And that has been the official journey time ever since. You give yourself fully to whatever you are doing, and there always seems to be room for one more small thing before you go. You mean no disrespect at all, which is hard to convey to someone who has been sitting alone at a table."
        action:
          title: "Put the shoes-on time in the diary"
          body: "Time a regular journey honestly, from deciding to leave to sitting down at the other end. Set an alarm for the moment that this requires you to stand up. Take your one more thing with you, and do it when you get there."
          goal: { title: "Leave when the alarm goes", category: growth, perWeek: 3 }
      - id: middle
        from: 11
        label: "On time, give or take"
        meaning: "You are prompt when it matters, and a few minutes adrift when it seems not to."
        motifs: [stepping-stones, windmill]
        insight:
          title: "You have never missed a plane"
          body: "You know quite precisely who will wait, and you run to the margin that each occasion allows. It is efficient. It also means that the most forgiving people in your life do the most waiting, and that you tend to reach them slightly out of breath, opening with an apology."
        action:
          title: "Be there first for someone patient"
          body: "Choose a person who always ends up waiting for you, and give them the treatment that you would give a flight. Be sitting there, unhurried, when they walk in. Notice how differently the first five minutes go."
          goal: { title: "Arrive first for a friend", category: love, perWeek: 1 }
      - id: high
        from: 17
        label: "Early, to be safe"
        meaning: "You are almost always on time, and usually ahead of it."
        motifs: [lighthouse, cairn]
        insight:
          title: "Once more round the block"
          body: "Having allowed for every delay, you arrive with a quarter of an hour to lose. Nobody ever wonders whether you are coming. By the time a friend strolls up five minutes late, you have been waiting for twenty, and it is easy to charge them for all of it."
        action:
          title: "Claim the spare minutes"
          body: "Keep a particular pleasure just for being early, such as a book of short pieces or a puzzle. That time now belongs to you, and the waiting only starts at the hour agreed. You may even catch yourself hoping that they will be a little late."
          goal: { title: "Enjoy the minutes I am early", category: mind, perWeek: 2 }

  - key: thrift
    name: "Thrift"
    group: "Everyday habits"
    description: "How much care you take to spend little and waste nothing. A tight budget can raise this score whatever your nature."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Spends with an easy hand"
        meaning: "You would sooner pay than spend effort on saving."
        motifs: [waterfall, wildflowers]
        insight:
          title: "Life is too short to compare prices"
          body: "You take the taxi, get the round in and replace what breaks. Money is for making life go well, and you are good company because of it. The puzzle comes at the end of the month, when the total is large and you cannot think of anything big that you bought."
        action:
          title: "Cut only what you did not enjoy"
          body: "Scroll through last week’s spending and mark whatever gave you no pleasure at all: the forgotten subscription, the late fee, the food that went off. Stop one of those. Leave everything that you liked exactly as it is."
          goal: { title: "Stop one joyless expense", category: growth, perWeek: 1 }
      - id: middle
        from: 11
        label: "Saves here, spends there"
        meaning: "You economise on some things and let yourself off on others."
        motifs: [stepping-stones, windmill]
        insight:
          title: "Outraged by the delivery charge"
          body: "You will add a thing you do not need to the basket in order to avoid it. Your thrift is real, and it is roused by the feeling of being overcharged more than by the size of the sum. Small visible costs get a fight, while large quiet ones renew themselves each year."
        action:
          title: "Start from the biggest number"
          body: "List your regular outgoings from largest to smallest, and give your bargain-hunting energy to one near the top. A single phone call there may save more than a year of cheaper biscuits, and then you can buy the biscuits you like."
          goal: { title: "Look into one large regular cost", category: growth, perWeek: 1 }
      - id: high
        from: 16
        label: "Wastes nothing"
        meaning: "You spend carefully and get the last bit of use out of things."
        motifs: [cairn, windmill]
        insight:
          title: "There is another week in that toothpaste"
          body: "Whether you learnt it by choice or by necessity, you know how to make things last, and there is a craft and a satisfaction in it. The one resource that you may spend freely is yourself. An hour’s trouble or a cold evening does not appear on any receipt."
        action:
          title: "Put your own effort in the sum"
          body: "Before going out of your way to save a little, ask whether you would do the same errand for a neighbour who offered you that amount. If you would not, and your budget allows, take the easy option and count the hour as what you saved."
          goal: { title: "Weigh my time against a saving", category: mind, perWeek: 1 }

  - key: concentration
    name: "Holding your focus"
    group: "Everyday habits"
    description: "How easily you keep your attention where you put it. Researchers call it attentional control. It is not a screen for ADHD."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Attention likes to wander"
        meaning: "Your attention is easily drawn away from what you meant to be doing."
        motifs: [birds, stepping-stones]
        insight:
          title: "You came upstairs for something"
          body: "Since then you have watered a plant, answered a message and found an old photograph. Everything that passes gets a hearing, so you notice much that focused people miss. Drifting off takes only a second. What eats the day is how long it is before you remember what you were doing."
        action:
          title: "Leave yourself a way back"
          body: "Put the task in hand on a scrap of paper, in large letters, where your eye will fall on it, and move your phone out of reach. Work for fifteen minutes. Each time the note catches you wandering, just return. The returns are what count."
          goal: { title: "Fifteen minutes with one task in view", category: career, perWeek: 4 }
      - id: middle
        from: 9
        label: "Focused once settled"
        meaning: "You concentrate well in the right conditions, and interruptions cost you."
        motifs: [jetty, windmill]
        insight:
          title: "It is a long way back down"
          body: "It takes you a while to sink into a piece of work, and once down there you do well. A thirty-second interruption brings you all the way to the surface. That is how a day with only six small disturbances can end without your ever having got properly started."
        action:
          title: "Drop a marker before you look up"
          body: "When you are interrupted, say ‘One second’ and note what you were about to do next, in a few words. Then give the person your full attention. Coming back to a half-finished instruction is much quicker than coming back to a blank."
          goal: { title: "Note my next step before a break", category: career, perWeek: 4 }
      - id: high
        from: 15
        label: "Hard to distract"
        meaning: "You can keep your mind on a task, even a dull one in a busy place."
        motifs: [heron, lighthouse]
        insight:
          title: "Apparently you said ‘Mm’ to something"
          body: "When you attend to a thing, the rest of the world is politely shown out. You get through work in a way that others envy. Among the signals that you screen so well are a stiff back, an empty stomach and a person who has been hovering in the doorway hoping to talk."
        action:
          title: "Surface on purpose"
          body: "Set a chime for about once an hour during long work. When it sounds, stand, look out of a window and ask whether this is still the right task and whether anybody needs you. Then dive again, as you so easily can."
          goal: { title: "Stand up once an hour", category: body, perWeek: 5 }

  - key: creativity
    name: "Inventiveness"
    group: "Wonder and memory"
    description: "How often you come up with things of your own. It reflects a habit of creativity and does not judge talent."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Works best from a pattern"
        meaning: "You would sooner follow a good model than think one up."
        motifs: [cairn, windmill]
        insight:
          title: "‘Just do anything you like’ is no help"
          body: "Give you a recipe, a score or a plan, and you will produce the thing as it was meant to be, which inventive people often cannot. In a brainstorm you may sit silent. Yet you can usually tell at once which of the twenty suggestions would actually work."
        action:
          title: "Borrow from two places"
          body: "When you need an idea, find two examples that you like and take a part from each: this one’s layout with that one’s colours, or one dish’s sauce on another. Choosing and combining is most of what invention is, and it needs no blank page."
          goal: { title: "Combine two things I like", category: growth, perWeek: 1 }
      - id: middle
        from: 11
        label: "Ingenious when needs must"
        meaning: "Ideas come to you when there is a problem or an occasion to prompt them."
        motifs: [windmill, lantern]
        insight:
          title: "Your best meals come from a bare cupboard"
          body: "A costume needed by morning or a missing part brings out an ingenuity that surprises even you. With a free afternoon and every material to hand, nothing comes. Your ideas need something to push against, so a smooth-running life can leave them with no reason to appear."
        action:
          title: "Invent the emergency"
          body: "Set yourself a small brief with tight limits and a recipient: a birthday verse in ten minutes, a lunch from four things, a photograph of something blue for a friend. Deliver it the same day. The narrower the rules, the more you will come up with."
          goal: { title: "Make something within tight limits", category: growth, perWeek: 1 }
      - id: high
        from: 16
        label: "Brimming with ideas"
        meaning: "You are forever thinking up things to make or new ways to do them."
        motifs: [balloon, wildflowers]
        insight:
          title: "You have never followed a recipe to the end"
          body: "Somewhere about step three you think of an improvement. Ideas are so plentiful that you may not value them, and your home probably holds a number of promising beginnings. A new one always looks better than the current one, having not yet met any difficulties."
        action:
          title: "Finish a very small one"
          body: "Cut one of your ideas down until it can be completed in a single sitting, then complete it and show somebody. Any brainwaves that arrive meanwhile go on a list for later. Endings teach you things that no number of beginnings can."
          goal: { title: "Finish and show one small thing", category: growth, perWeek: 1 }

  - key: unconventionality
    name: "Being a little different"
    group: "Wonder and memory"
    description: "How far your tastes and way of life differ from those around you. Researchers call it unconventionality."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "At home in the mainstream"
        meaning: "Your tastes and way of life are much like those of the people around you."
        motifs: [campfire, path]
        insight:
          title: "Popular things are often popular for a reason"
          body: "You have seen the series, you know the chorus and you can find common ground with almost anyone at a bus stop. There is real belonging in that. When the usual path fits so comfortably, you may seldom have had cause to check which parts of it you would have picked for yourself."
        action:
          title: "Get a tour of someone’s odd corner"
          body: "Ask a person with an unusual enthusiasm to show you the best thing about it, and give it a quarter of an hour. You may find a taste you never knew you had. If not, you will have made someone very happy who is seldom asked."
          goal: { title: "Sample someone’s unusual interest", category: social, perWeek: 1 }
      - id: middle
        from: 10
        label: "A quirk or two"
        meaning: "You live much as others do, with a few tastes that are all your own."
        motifs: [wildflowers, bridge]
        insight:
          title: "‘I would never have guessed that about you’"
          body: "You pass as perfectly ordinary until it emerges that you keep bees, or read old railway timetables. You tend to mention it late and with a small apology. Yet it is very likely the thing that people remember about you, and the point at which they started to like you more."
        action:
          title: "Mention it without the apology"
          body: "When asked about your weekend, include the peculiar part, and leave off ‘It’s a bit sad, really.’ Say what you love about it in a sentence. One confession of this kind usually draws another, and the conversation gets much better."
          goal: { title: "Own one of my odd tastes", category: social, perWeek: 1 }
      - id: high
        from: 15
        label: "One of a kind"
        meaning: "Your tastes, views or way of life often strike others as unusual."
        motifs: [balloon, boat]
        insight:
          title: "The form never has your box on it"
          body: "You are not usually trying to be different. You do what makes sense to you and then notice the looks. It has given you a life that fits, at the cost of a good deal of explaining, and it can be tiring always to be the interesting one and seldom simply understood."
        action:
          title: "Go where you are unremarkable"
          body: "Seek out a club, a forum or a single person for whom your oddest interest is old news, and spend some time there. Enjoy starting a conversation in the middle, with no introduction required. Even originals need somewhere to be ordinary."
          goal: { title: "Talk with someone who gets it", category: social, perWeek: 1 }

  - key: absorption
    name: "Getting swept up"
    group: "Wonder and memory"
    description: "How completely a story, a piece of music or a sight can take you over. Researchers call it absorption."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Seldom lost in a story"
        meaning: "You stay aware of yourself and your surroundings, however good the story."
        motifs: [lighthouse, tree]
        insight:
          title: "At the sad part, you wonder how they filmed it"
          body: "You can enjoy a thing thoroughly without ever forgetting that you are in a seat. It makes you a clear-eyed critic and hard to manipulate. Advice to relax by picturing a beach probably does nothing for you, since you remain perfectly aware of lying on a mat."
        action:
          title: "Switch off through your hands"
          body: "For a rest from your own thoughts, try something that demands a response every second or two, like table tennis, a jigsaw or chopping for a big soup. Activity may give you the holiday that other people get from a novel."
          goal: { title: "Unwind with something hands-on", category: body, perWeek: 2 }
      - id: middle
        from: 11
        label: "Swept up by the right story"
        meaning: "The right story or music can take you out of yourself, when nothing interrupts."
        motifs: [boat, jetty]
        insight:
          title: "It still happens at the cinema"
          body: "In the dark, with nothing else to do, you go under and come out blinking. At home the same film is merely quite good. You need some unbroken minutes for the spell to take, and each glance at a second screen sets that clock back to nothing."
        action:
          title: "Give it the first twenty minutes"
          body: "Start a book, an album or a film with the lights low and your phone in another room, and promise it twenty minutes. If it has not caught you by then, you are free. If it has, you will not be checking the time."
          goal: { title: "Read, watch or listen undisturbed", category: mind, perWeek: 2 }
      - id: high
        from: 16
        label: "Gets lost in stories and music"
        meaning: "Stories, music and sights can take you over so fully that all else disappears."
        motifs: [balloon, waterfall]
        insight:
          title: "You look up and it has got dark"
          body: "You do not so much read a book as move into it, and for an hour afterwards your own kitchen seems slightly unreal. Few pleasures are so complete. As you go in without a barrier, what you choose matters, and a bleak story can tint a whole day."
        action:
          title: "Build a landing strip"
          body: "After something engrossing, take five minutes to come back before you sleep, drive or talk to anyone about plans. Put on a light, drink some water and name a few things in the room. If you have somewhere to be, set an alarm before you go in."
          goal: { title: "Wind down after a gripping story", category: mind, perWeek: 2 }

  - key: nature
    name: "Closeness to nature"
    group: "Wonder and memory"
    description: "How much you notice the living world and need time in it."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Happy without the countryside"
        meaning: "Time in nature is not something you need or much miss."
        motifs: [cabin, bridge]
        insight:
          title: "A view is best with a window in front of it"
          body: "The countryside strikes you as a long way from anything, and often damp. You find your interest in people, streets and things that somebody made. With no urge calling you outside, however, it is quite possible to reach the evening without having seen daylight except on the way to something."
        action:
          title: "Take an indoor pleasure outside"
          body: "Move something that you already enjoy, like a coffee, a call or a podcast, to a bench or a doorstep for ten minutes. No boots are required and you need not admire anything. You get the light and air, and keep your own idea of fun."
          goal: { title: "Ten minutes of daylight", category: body, perWeek: 4 }
      - id: middle
        from: 11
        label: "Better for a bit of green"
        meaning: "You enjoy nature when you are in it, and can go a while without."
        motifs: [tree, path]
        insight:
          title: "‘We should do this more often’"
          body: "You say it on every walk, and mean it, and then six weeks go by. Nature does you good without ever sending a reminder. It may be that you file it under outings, which need a free day and decent weather, and so overlook the scraps of it that lie along your ordinary routes."
        action:
          title: "Reroute past a tree"
          body: "Find a version of a journey you already make that takes in a park, a canal or one good garden, even if it adds four minutes. Make that the default. Each time, look for one thing that has changed since you last came by."
          goal: { title: "Take the greener route", category: body, perWeek: 3 }
      - id: high
        from: 17
        label: "Belongs outdoors"
        meaning: "The living world is a large part of your life, and you feel its absence."
        motifs: [tree, heron]
        insight:
          title: "You know the day the swifts come back"
          body: "Your year is marked by things that others walk straight past, and among trees or by water you feel returned to your proper size. After a few days shut indoors you may get irritable and blame your work or your companions, when you are really just homesick for outside."
        action:
          title: "Adopt one small patch"
          body: "Choose a spot close enough to reach on your worst day, and visit it in all weathers. Sit for ten minutes, and now and then do it a good turn, such as taking away litter. It will keep you going between the big days out."
          goal: { title: "Visit my patch of nature", category: mind, perWeek: 3 }

  - key: awe
    name: "Awe"
    group: "Wonder and memory"
    description: "How often you are stopped short by something vast or astonishing."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Not easily awed"
        meaning: "Grand sights and big thoughts seldom overwhelm you."
        motifs: [cairn, windmill]
        insight:
          title: "It looked just like the photographs"
          body: "You have stood before a famous view, agreed that it was large and started thinking about lunch. Being told to feel something is a sure way to prevent it. You keep your head around spectacle and grand personalities, and when you are impressed, it is usually by something you understand."
        action:
          title: "Come at wonder through the facts"
          body: "Take something ordinary, such as tap water or the phone signal, and spend ten minutes finding out what it takes to get it to you. Keep going until you reach a detail that makes you say ‘Surely not.’ That small jolt is the same family of feeling."
          goal: { title: "Find one astonishing fact", category: growth, perWeek: 1 }
      - id: middle
        from: 11
        label: "Awed on occasion"
        meaning: "Now and then something remarkable stops you and puts things in proportion."
        motifs: [jetty, waterfall]
        insight:
          title: "You can count the times, and you remember each"
          body: "There was that night sky, perhaps, or a newborn’s hand. For a little while your worries looked very small, and you meant to hold on to that. It takes a lot to get through to you on a normal day, mostly because your eyes are on the next thing, about two metres ahead."
        action:
          title: "Look at the furthest thing you can see"
          body: "Once on a routine walk, stop somewhere safe and find the most distant thing in view, be it a cloud, a ridge or the moon. Spend half a minute working out how far away and how big it really is. Then see how your errand looks."
          goal: { title: "Stop and look a long way off", category: mind, perWeek: 3 }
      - id: high
        from: 17
        label: "Often wonderstruck"
        meaning: "The size and strangeness of the world often take your breath away."
        motifs: [waterfall, balloon]
        insight:
          title: "How is everyone just walking around?"
          body: "The moon is right there, the stone in the wall is older than anyone can imagine, and people are discussing parking. Such moments give you a perspective that is hard to come by otherwise. They can be a little lonely too, since ‘Look at the sky’ rarely conveys it."
        action:
          title: "Fetch someone to see"
          body: "When something stops you in your tracks, bring one other person to the spot, point and say nothing more. Children are especially good for this. They may not feel what you do, but some will, and a shared silence says it better than a description."
          goal: { title: "Show someone a marvel", category: social, perWeek: 1 }

  - key: nostalgia
    name: "Nostalgia"
    group: "Wonder and memory"
    description: "How often, and how fondly, you return to your own past."
    direction: neutral
    bands:
      - id: low
        from: 4
        label: "Seldom looks back"
        meaning: "You spend little time revisiting earlier parts of your life."
        motifs: [path, boat]
        insight:
          title: "Thousands of photos, never opened"
          body: "When a chapter ends, you are in the next one. You may have good reasons for that, or just more interest in what is ahead, and it makes you good at fresh starts. For some old friends, though, ‘Do you remember?’ is a way of asking whether they still count."
        action:
          title: "Bring someone into the present"
          body: "If there is a person from an earlier time whom you would be sorry to lose, invite them to do something that neither of you has done before. You get to keep the friendship without sitting through the old stories, and they get a new one to tell."
          goal: { title: "Share something new with an old friend", category: social, perWeek: 1 }
      - id: middle
        from: 11
        label: "Visits the past, then comes home"
        meaning: "You enjoy a memory when something prompts it, and do not stay long."
        motifs: [bridge, lantern]
        insight:
          title: "A smell of cut grass, and you are nine"
          body: "It lasts a few seconds, warm with a slight ache, and then the lights change and you drive on. You do not go looking for the past, so it has to find you. Which memories turn up is seldom quite random, and they often hold something that the present is a bit short of."
        action:
          title: "Bring one thing back with you"
          body: "When a fond memory surfaces, ask what was good in it that could still be had. It might be a dish, a bicycle or an evening with no plans. Work that one thing into the coming week, in whatever form fits your life now."
          goal: { title: "Revive one old pleasure", category: mind, perWeek: 1 }
      - id: high
        from: 16
        label: "Treasures times gone by"
        meaning: "You often return to your past, with warmth and some longing."
        motifs: [lantern, jetty]
        insight:
          title: "You miss things before they have ended"
          body: "On the last night of a holiday you are already remembering it. You are the keeper of your circle’s stories, and they remind you that you have been loved. Memory leaves out the boredom and the not knowing how it would turn out, so today is always competing with an edited rival."
        action:
          title: "Catch the good old days in progress"
          body: "Ask what you will miss about this very period in ten years’ time. It will be something too ordinary to photograph, like a voice in the next room or the walk to the shop. Go and pay attention to it while it is still on."
          goal: { title: "Notice what I will one day miss", category: mind, perWeek: 2 }

items:
  - { scale: talkativeness, text: "I give the long version when someone asks about my day." }
  - { scale: thrift, text: "I mend or make do before I buy a replacement." }
  - { scale: fearfulness, text: "I feel at ease at the top of a tall ladder.", reverse: true }
  - { scale: politeness, text: "I say please and thank you even when I am tired or rushed." }
  - { scale: creativity, text: "I keep thinking of things I would like to make or invent." }
  - { scale: competitiveness, text: "I enjoy a game just as much when I lose.", reverse: true }
  - { scale: guilt, text: "I feel bad for days after letting someone down." }
  - { scale: senses, text: "I come away drained from brightly lit, noisy shops." }
  - { scale: flexibility, text: "I dig my heels in when people try to change my mind.", reverse: true }
  - { scale: nature, text: "I start to pine for trees or open water after a few days without them." }
  - { scale: charisma, text: "I can hold a whole table’s attention with a story." }
  - { scale: planfulness, text: "I wake up on free days with nothing worked out.", reverse: true }
  - { scale: envy, text: "I feel a sting when someone my age gets what I was hoping for." }
  - { scale: nurturance, text: "I love having a person, an animal or a plant to look after." }
  - { scale: simplicity, text: "I catch myself browsing luxuries that I would love to own.", reverse: true }
  - { scale: reward, text: "I count down the days to a treat." }
  - { scale: absorption, text: "I get so deep into a story that I miss someone saying my name." }
  - { scale: toughness, text: "I remember one critical comment long after the praise has faded.", reverse: true }
  - { scale: astuteness, text: "I can tell when two people have fallen out before anyone mentions it." }
  - { scale: punctuality, text: "I reach appointments with minutes to spare." }
  - { scale: disclosure, text: "I keep my troubles to myself until they are over.", reverse: true }
  - { scale: authority, text: "I assume that people in charge have good reasons for their decisions." }
  - { scale: sentimentality, text: "I hold on to cards and small objects because of who gave them to me." }
  - { scale: gentleness, text: "I mentally mark people down for small mistakes.", reverse: true }
  - { scale: awe, text: "I am stopped in my tracks by a sky full of stars." }
  - { scale: stakes, text: "I would put savings into a promising venture, knowing that I could lose them." }
  - { scale: concentration, text: "I set out to do one thing and find myself doing another.", reverse: true }
  - { scale: provocativeness, text: "I say outrageous things just to see how people react." }
  - { scale: reassurance, text: "I ask people whether they are annoyed with me, just to be sure." }
  - { scale: unconventionality, text: "I have much the same tastes as the people around me.", reverse: true }
  - { scale: forgiveness, text: "I can be warm to someone the day after they have upset me." }
  - { scale: conformity, text: "I find out what others are choosing before I make my own choice." }
  - { scale: changeability, text: "I end most days in much the same mood as I began them.", reverse: true }
  - { scale: perfectionism, text: "I redo things that other people would call finished." }
  - { scale: expressiveness, text: "I have a face that gives away whatever I am feeling." }
  - { scale: optimism, text: "I assume that the answer will be no when I apply for something.", reverse: true }
  - { scale: romanticism, text: "I am swept away by a great love story." }
  - { scale: adjusting, text: "I find my way of speaking changes to match whoever I am with." }
  - { scale: nostalgia, text: "I play certain songs to take myself back to an earlier time." }
  - { scale: politeness, text: "I send one-line requests with no hello at the top.", reverse: true }
  - { scale: competitiveness, text: "I speed up when I notice someone else getting ahead of me." }
  - { scale: senses, text: "I am bothered by scratchy labels or seams in my clothes." }
  - { scale: talkativeness, text: "I can sit through a meal in company and say very little.", reverse: true }
  - { scale: planfulness, text: "I know what I will be eating a few days from now." }
  - { scale: fearfulness, text: "I tense up as a passenger when the driver goes fast." }
  - { scale: creativity, text: "I go blank when I am asked to think up something original.", reverse: true }
  - { scale: flexibility, text: "I happily switch to someone else’s way of doing a shared job." }
  - { scale: simplicity, text: "I am just as happy with the basic model as with the top one." }
  - { scale: envy, text: "I can admire a friend’s home without feeling worse about mine.", reverse: true }
  - { scale: nature, text: "I notice small changes in plants and birds as the seasons turn." }
  - { scale: thrift, text: "I buy everyday things without looking at the price.", reverse: true }
  - { scale: disclosure, text: "I tell people personal things quite soon after meeting them." }
  - { scale: guilt, text: "I can cancel on someone at short notice and think no more about it.", reverse: true }
  - { scale: toughness, text: "I can hear that my work is poor and still enjoy the rest of my day." }
  - { scale: gentleness, text: "I think of a kind explanation when someone does a job badly." }
  - { scale: reward, text: "I stay fairly unmoved when I get good news.", reverse: true }
  - { scale: concentration, text: "I can keep my mind on a dull page until I reach the end." }
  - { scale: unconventionality, text: "I have interests that take some explaining." }
  - { scale: charisma, text: "I find that my remarks go unnoticed in a group.", reverse: true }
  - { scale: changeability, text: "I can go from cheerful to gloomy and back within one afternoon." }
  - { scale: nurturance, text: "I feel tied down when someone relies on me for everyday care.", reverse: true }
  - { scale: optimism, text: "I have a feeling that next year will be a good one." }
  - { scale: absorption, text: "I stay aware of the room around me, however gripping the film.", reverse: true }
  - { scale: conformity, text: "I feel uncomfortable when I am dressed differently from everyone else." }
  - { scale: punctuality, text: "I often have to send a message saying that I am running late.", reverse: true }
  - { scale: romanticism, text: "I love the idea of a grand romantic gesture." }
  - { scale: sentimentality, text: "I stay matter-of-fact at weddings and farewells.", reverse: true }
  - { scale: expressiveness, text: "I act out my stories with my hands and my voice." }
  - { scale: stakes, text: "I would choose a modest fixed income over a possibly larger, uncertain one.", reverse: true }
  - { scale: awe, text: "I get goosebumps when I think how old or vast the world is." }
  - { scale: astuteness, text: "I learn afterwards that there was a tension I never noticed.", reverse: true }
  - { scale: reassurance, text: "I need to hear that things will be fine more than once before I believe it." }
  - { scale: authority, text: "I question a senior person as freely as I would anyone else.", reverse: true }
  - { scale: nostalgia, text: "I can lose an hour looking through old photographs or messages." }
  - { scale: perfectionism, text: "I am happy to leave rough edges once a thing works.", reverse: true }
  - { scale: provocativeness, text: "I enjoy winding my friends up." }
  - { scale: forgiveness, text: "I stay cool towards people for things they did years ago.", reverse: true }
  - { scale: adjusting, text: "I work out what a group is like before deciding which side of me to show." }
  - { scale: creativity, text: "I find new uses for whatever happens to be lying around." }
  - { scale: senses, text: "I can relax with a television blaring nearby.", reverse: true }
  - { scale: thrift, text: "I will go out of my way to get the same thing for less." }
  - { scale: charisma, text: "I get people excited about plans they had no interest in before." }
  - { scale: flexibility, text: "I insist on having certain everyday things done my way.", reverse: true }
  - { scale: reward, text: "I get a buzz from even a tiny win." }
  - { scale: fearfulness, text: "I quickly spot how someone could get hurt in a new place." }
  - { scale: nature, text: "I could go months without visiting a park or the countryside and feel fine.", reverse: true }
  - { scale: guilt, text: "I feel guilty even when the trouble I caused was an accident." }
  - { scale: talkativeness, text: "I turn quick calls into long ones." }
  - { scale: toughness, text: "I feel hurt when someone corrects me bluntly.", reverse: true }
  - { scale: politeness, text: "I check that it is a good moment before I ask someone for something." }
  - { scale: planfulness, text: "I have a fallback ready in case my first plan falls through." }
  - { scale: simplicity, text: "I would love to be the one shown to the first-class seats.", reverse: true }
  - { scale: absorption, text: "I need a moment to return to real life after a film or a book." }
  - { scale: competitiveness, text: "I turn ordinary activities into contests." }
  - { scale: reassurance, text: "I take it that all is well between me and others unless they say otherwise.", reverse: true }
  - { scale: nurturance, text: "I take beginners and newcomers under my wing." }
  - { scale: punctuality, text: "I am ready at the door at the time we agreed." }
  - { scale: expressiveness, text: "I look much the same whether I am thrilled or disappointed.", reverse: true }
  - { scale: envy, text: "I come away from other people’s happy news feeling left behind." }
  - { scale: authority, text: "I follow official instructions without needing them explained." }
  - { scale: awe, text: "I feel very little at sights that others call breathtaking.", reverse: true }
  - { scale: astuteness, text: "I soon work out who really has the influence in a group." }
  - { scale: optimism, text: "I expect something good to turn up when a plan falls apart." }
  - { scale: concentration, text: "I look up from my task at every ping or passing movement.", reverse: true }
  - { scale: sentimentality, text: "I well up when I see people reunited." }
  - { scale: disclosure, text: "I talk freely about my own embarrassing mistakes." }
  - { scale: romanticism, text: "I find candlelight and love songs a bit silly.", reverse: true }
  - { scale: unconventionality, text: "I have arranged my life in ways that raise eyebrows." }
  - { scale: adjusting, text: "I have the same manner at a formal event as I do at home.", reverse: true }
  - { scale: changeability, text: "I find that my mood has turned without my knowing why." }
  - { scale: forgiveness, text: "I am soon making new plans with someone who has let me down." }
  - { scale: provocativeness, text: "I steer the conversation away from subjects that might ruffle someone.", reverse: true }
  - { scale: perfectionism, text: "I reread even short messages several times to get them exactly right." }
  - { scale: stakes, text: "I enjoy having some money riding on an uncertain outcome." }
  - { scale: conformity, text: "I am comfortable being the only one to vote the other way.", reverse: true }
  - { scale: gentleness, text: "I find other people’s little failings more endearing than annoying." }
  - { scale: nostalgia, text: "I leave each chapter of my life behind with hardly a backward glance.", reverse: true }
  - { scale: fearfulness, text: "I stay relaxed when a large, strange dog bounds up to me.", reverse: true }
  - { scale: planfulness, text: "I work out each stage of a journey well before I set off." }
  - { scale: competitiveness, text: "I want to know where I came in the ranking." }
  - { scale: politeness, text: "I cut in while other people are still speaking.", reverse: true }
  - { scale: nature, text: "I feel most like myself outdoors, among living things." }
  - { scale: talkativeness, text: "I answer questions in as few words as will do.", reverse: true }
  - { scale: simplicity, text: "I would go on living simply even if I became rich." }
  - { scale: senses, text: "I am distracted by smells or hums that others barely notice." }
  - { scale: creativity, text: "I prefer copying a good example to making up my own.", reverse: true }
  - { scale: flexibility, text: "I let go of my own suggestion easily when others prefer a different one." }
  - { scale: thrift, text: "I use up the last scrap of things before opening more." }
  - { scale: charisma, text: "I struggle to make a good idea sound exciting.", reverse: true }
  - { scale: toughness, text: "I shrug off unflattering remarks about me." }
  - { scale: guilt, text: "I find it hard to rest until I have made up for a thoughtless remark." }
  - { scale: punctuality, text: "I am still getting ready when I should already have left.", reverse: true }
  - { scale: nurturance, text: "I get deep satisfaction from helping someone improve little by little." }
  - { scale: reward, text: "I fill with energy when something I want comes within reach." }
  - { scale: disclosure, text: "I change the subject when questions turn to my private life.", reverse: true }
  - { scale: absorption, text: "I let drinks go cold beside me while a piece of music plays out." }
  - { scale: envy, text: "I catch myself wishing I could swap lives with someone I know." }
  - { scale: gentleness, text: "I am hard to please when someone does a job for me.", reverse: true }
  - { scale: concentration, text: "I can fill in a long form without wandering off to other things." }
  - { scale: optimism, text: "I expect a run of good luck to end badly.", reverse: true }
  - { scale: sentimentality, text: "I am moved almost to tears by a small, thoughtful gesture." }
  - { scale: authority, text: "I am unimpressed by titles and uniforms.", reverse: true }
  - { scale: awe, text: "I am suddenly amazed, on ordinary days, that any of this exists." }
  - { scale: astuteness, text: "I notice when a polite yes really means no." }
  - { scale: expressiveness, text: "I keep an even voice, even when I am excited.", reverse: true }
  - { scale: perfectionism, text: "I keep noticing one tiny flaw in something I have made." }
  - { scale: changeability, text: "I am so steady that people always know what mood to expect.", reverse: true }
  - { scale: conformity, text: "I come round to an opinion once most of my friends hold it." }
  - { scale: stakes, text: "I would keep a windfall somewhere safe, even if it earned very little.", reverse: true }
  - { scale: romanticism, text: "I believe that some people are meant for each other." }
  - { scale: unconventionality, text: "I live much as people would expect of someone with my background.", reverse: true }
  - { scale: provocativeness, text: "I take the opposite side just to liven things up." }
  - { scale: reassurance, text: "I can settle my own doubts without running them past anyone.", reverse: true }
  - { scale: adjusting, text: "I would be described quite differently by my different circles." }
  - { scale: forgiveness, text: "I go over old wrongs long after the apology.", reverse: true }
  - { scale: nostalgia, text: "I feel a fond ache for places where I used to spend my days." }

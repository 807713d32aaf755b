id: humour-styles
version: 1
revision: 1
title: "Humour styles"
area: social
access: premium
icon: happy
minutes: 3
scoring: mean
lead: top
purpose: "What your humour is for: bringing people together, keeping your spirits up, teasing others or sending yourself up."
audience: "Any adult."
instructions: "This is about how you use humour, and it doesn’t matter how funny you are. Think of ordinary days, in person and in messages, and say how far you agree."
prompt: "How far do you agree?"
answers:
  scale: likert7
  labels: ["Strongly disagree", "Disagree", "Slightly disagree", "In between", "Slightly agree", "Agree", "Strongly agree"]

evidence:
  level: research-based
  model: "Four humour styles · Martin and others, 2003"
  measures: "Four everyday uses of humour, known in research as affiliative, self-enhancing, aggressive and self-defeating."
  origin: "We wrote these questions ourselves, following a model that sorts humour by whom it serves and whether anyone pays for it."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s."
  limits:
    - "It does not measure how funny you are, or how your jokes are received."
    - "Teasing and self-mockery mean different things in different cultures and friendships."
    - "Links between humour and wellbeing do not show that one causes the other."
  sources:
    - citation: "Martin, Puhlik-Doris, Larsen, Gray & Weir (2003). Individual differences in uses of humor and their relation to psychological well-being: development of the Humor Styles Questionnaire. Journal of Research in Personality, 37, 48–75."
      url: "https://doi.org/10.1016/S0092-6566(02)00534-2"

scales:
  - key: affiliative
    name: "Laughing together"
    description: "How much you use friendly humour to connect with people and ease tension."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Connects without clowning"
        meaning: "Joking is not one of your main ways of getting close to people."
        motifs: [heron, tree]
        insight:
          title: "You came for the conversation"
          body: "When the banter starts flying, you may wait for it to pass so that the real talk can resume. People who are tired of performing often find you a relief. Some others use a joke as a way of knocking, and can’t tell from a straight answer whether you are in."
        action:
          title: "Be the good audience"
          body: "You can share in humour without producing any. When somebody amuses you, let it show, or tell them later that you were still smiling about it. Passing on a cartoon that made you think of them works just as well."
          goal: { title: "Tell someone they made me smile", category: social, perWeek: 2 }
      - id: middle
        from: 3.7
        label: "Funny among friends"
        meaning: "Your sociable humour comes out once you feel at home."
        motifs: [cabin, campfire]
        insight:
          title: "‘I never knew you were funny’"
          body: "You may have heard that from someone who had known you for months. Your humour tends to need a bit of shared history to work with, and some confidence that it will be caught. So when you do start being daft with a person, it is a sign that you trust them."
        action:
          title: "Start a running joke"
          body: "With someone you are still getting to know, refer back to a small mishap or oddity that you both witnessed, like the lift that sighs or the meeting about meetings. It takes no wit, only memory, and it gives the two of you something of your own."
          goal: { title: "Bring back a shared funny moment", category: social, perWeek: 1 }
      - id: high
        from: 5.5
        label: "Bonds through laughter"
        meaning: "You readily use humour to warm a room and bring people closer."
        motifs: [campfire, birds]
        insight:
          title: "Strangers for about a minute"
          body: "One remark about the state of the biscuits and a stiff little group becomes a gang. You do this so automatically that you may not count it as a kindness. Occasionally the tension you dissolve was somebody working up to saying something that mattered."
        action:
          title: "Let one pause stay serious"
          body: "When a friend’s voice drops or they trail off, keep the quip in your pocket and say ‘Go on.’ If it has already escaped, follow it with ‘But you were about to say something.’ There will be time for laughing afterwards, and it will be better."
          goal: { title: "Hold a joke and listen instead", category: social, perWeek: 1 }
  - key: self-enhancing
    name: "Keeping yourself amused"
    description: "How much a private sense of the absurd helps you through the day."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Seldom laughs things off"
        meaning: "You seldom use humour to lift your own mood."
        motifs: [cairn, jetty]
        insight:
          title: "A delay is just a delay"
          body: "Stuck on a platform in the rain, you are unlikely to be composing the comic version. You take things at their actual weight, and probably have other ways of getting through. If laughter mostly reaches you by way of other people, solitary weeks can go by without much."
        action:
          title: "Stock a private shelf"
          body: "Start a folder of things that have really made you laugh: a clip, a misprint, an old message from a friend. Add to it when you can, and open it on a grey afternoon. Finding something funny is much easier than making it so."
          goal: { title: "Save or revisit something funny", category: mind, perWeek: 2 }
      - id: middle
        from: 3.5
        label: "Wry on a good day"
        meaning: "You can amuse yourself out of small annoyances, when you have the energy."
        motifs: [reeds, boat]
        insight:
          title: "Your humour is a fuel gauge"
          body: "On Monday the jammed printer is a comic villain, and by Thursday it is simply an outrage. The printer hasn’t changed. Your sense of the ridiculous is among the first things to go when you are running low, which makes its absence a useful thing to notice."
        action:
          title: "Call in a narrator"
          body: "During a tedious chore or small mishap, describe yourself in the hushed voice of a wildlife documentary. If it raises even half a smile, carry on. If nothing could be less amusing, take the hint and get some food or rest."
          goal: { title: "Narrate a dull moment for fun", category: mind, perWeek: 2 }
      - id: high
        from: 5.3
        label: "Finds life quietly funny"
        meaning: "You find life’s absurdities entertaining, even when you are alone."
        motifs: [balloon, wildflowers]
        insight:
          title: "Smiling at nothing on the bus"
          body: "A pompous sign or a pigeon with a sense of purpose can keep you going for an hour. Standing slightly to one side of events like this makes you hard to bore and fairly hard to crush. Much of your best material is never heard by anyone."
        action:
          title: "Publish to an audience of one"
          body: "Send one of the day’s small absurdities to someone who is having a dreary time. Keep it about the world and well away from their problem. You will be lending them your way of looking, with no obligation to cheer up."
          goal: { title: "Send someone a small absurdity", category: social, perWeek: 2 }
  - key: aggressive
    name: "Teasing and sarcasm"
    description: "How much of your humour has another person as its target."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Jokes without a target"
        meaning: "You rarely get a laugh at another person’s expense."
        motifs: [swans, wildflowers]
        insight:
          title: "You watch the one being laughed at"
          body: "While the table roars, your eye goes to the person whose smile is a little too fixed. People can be foolish in front of you and know that it won’t become a story. In circles where insults are a form of affection, you may sometimes feel a sting that wasn’t meant."
        action:
          title: "Steer the laugh elsewhere"
          body: "When a joke about someone has gone on one round too long, give the group somewhere else to go. Ask that person about something they are good at, or bring up a new subject with enthusiasm. No telling-off is needed, and they will know what you did."
          goal: { title: "Take the heat off someone", category: social, perWeek: 1 }
      - id: middle
        from: 2.9
        label: "Teases now and then"
        meaning: "You enjoy some ribbing and sarcasm, and usually keep it within limits."
        motifs: [birds, stepping-stones]
        insight:
          title: "Some teasing carries a message"
          body: "Most of your ribbing is plain fondness. Every so often, though, ‘Nice of you to join us’ has a real complaint folded inside it. The other person feels the edge but can’t answer it without seeming humourless, so nothing changes and both of you are slightly sore."
        action:
          title: "Check for a hidden complaint"
          body: "If you have made the same crack about somebody three times, ask yourself whether you actually mind the thing. If you do, tell them once, with a straight face and in private. Then retire the joke and see if you miss it."
          goal: { title: "Say it straight instead of teasing", category: social, perWeek: 1 }
      - id: high
        from: 4.7
        label: "A sharp-edged wit"
        meaning: "Mockery and sarcasm are a large part of your humour."
        motifs: [waterfall, heron]
        insight:
          title: "Everyone laughed, including them"
          body: "You spot what is ridiculous in a person at once, and with a willing sparring partner it is a joy. But laughing along is what people do whether they are delighted or hurt, so it tells you little. A better sign is whether they ever tease you back."
        action:
          title: "Hide a compliment in the tease"
          body: "For a week, tease people only about their strengths: the absurdly tidy shed, the alarming punctuality. Leave alone anything they can’t change, and anyone who can’t safely answer back. It is a harder brief, and you are probably quick enough for it."
          goal: { title: "Keep my teasing to people’s strengths", category: social, perWeek: 3 }
  - key: self-defeating
    name: "Sending yourself up"
    description: "How much you run yourself down to amuse people or win them over."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Seldom your own punchline"
        meaning: "You rarely put yourself down to get a laugh."
        motifs: [tree, lighthouse]
        insight:
          title: "You don’t pay to get in"
          body: "When a group starts competing over who is the biggest disaster, you tend not to enter. You seem to feel no need to make yourself smaller in order to be liked. To someone who is nervous of you, that composure can look as if you never drop anything."
        action:
          title: "Show a harmless quirk"
          body: "Tell someone about a small oddity of yours that you are rather fond of, like your hopeless sense of direction or your feud with a neighbour’s cat. Told with affection, it costs you no dignity and lets them relax about their own."
          goal: { title: "Share a quirk I am fond of", category: social, perWeek: 1 }
      - id: middle
        from: 3.1
        label: "Self-mocking at times"
        meaning: "You sometimes joke at your own expense, for fun or for cover."
        motifs: [boat, reeds]
        insight:
          title: "Check the aftertaste"
          body: "The tale of how you waved back at someone who wasn’t waving at you leaves everybody feeling good, you included. A crack about your body or your brains may get the same laugh and leave you a little flat. One is about something you did, and the other is about what you fear you are."
        action:
          title: "Skip the warm-up apology"
          body: "When you are about to show your work, serve a meal or walk in wearing something new, leave out the joke that lowers expectations. Just say ‘Here it is.’ Let people have their own reaction before you hand them one."
          goal: { title: "Show my work without mocking it", category: growth, perWeek: 2 }
      - id: high
        from: 4.9
        label: "Often your own punchline"
        meaning: "You frequently make yourself the joke, sometimes at a cost."
        motifs: [lantern, cabin]
        insight:
          title: "Getting there before anyone else can"
          body: "If you say the worst thing about yourself first, and say it funnier, nobody can use it against you. People find you disarming, and they mean it. But you are present at every performance, and lines repeated that often can start to sound like facts."
        action:
          title: "Retire one routine"
          body: "Choose the joke about yourself that is closest to really hurting, and give it a week off. Be as funny as you like about everything else. If friends have picked it up from you, tell the kindest of them that you have gone off that one."
          goal: { title: "Go a day without putting myself down", category: mind, perWeek: 4 }

items:
  - { scale: affiliative, text: "When a group feels stiff, I say something light to loosen it." }
  - { scale: self-enhancing, text: "A comic commentary runs in my head during boring moments." }
  - { scale: aggressive, text: "Sarcasm is my natural reply to a silly question." }
  - { scale: self-defeating, text: "I joke about my flaws before anyone else can mention them." }
  - { scale: self-enhancing, text: "When a day goes wrong in several ways at once, I start to enjoy the farce." }
  - { scale: affiliative, text: "Most of my friendships have running jokes." }
  - { scale: self-defeating, text: "I play the hopeless one in a group because it makes people warm to me." }
  - { scale: aggressive, text: "People can get a word wrong in front of me without being teased for it.", reverse: true }
  - { scale: affiliative, text: "My conversations tend to stay serious from start to finish.", reverse: true }
  - { scale: aggressive, text: "I enjoy winding people up to see how they react." }
  - { scale: self-enhancing, text: "Odd little things, like a badly worded sign, keep me cheerful for ages." }
  - { scale: self-defeating, text: "Some of the jokes I tell about myself leave me feeling worse." }
  - { scale: aggressive, text: "I get laughs by imitating people or retelling their blunders." }
  - { scale: affiliative, text: "I send people messages purely to make them giggle." }
  - { scale: self-defeating, text: "I keep my real insecurities out of my jokes.", reverse: true }
  - { scale: self-enhancing, text: "The comic side of an everyday mishap tends to pass me by.", reverse: true }
  - { scale: self-defeating, text: "I offer up my most humiliating moments to keep people entertained." }
  - { scale: aggressive, text: "I quite often have to tell someone that I was only joking." }
  - { scale: self-enhancing, text: "I shrink my worries by picturing them in a ridiculous way." }
  - { scale: affiliative, text: "Being playful is how I show people that I like them." }

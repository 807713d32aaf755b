id: couple-coping
version: 1
revision: 1
title: "Coping as a couple"
area: family_love
access: premium
icon: umbrella
minutes: 4
scoring: mean
lead: total
purpose: "What happens between you when life gets stressful: who says so, who comforts, who takes over and what you face together."
audience: "Adults who have been in a relationship for a few months or more, living together or apart."
instructions: "Think of stress that comes from outside the relationship, such as work, money, health or family. Answer alone and in private, since one question asks about fear. If it could be risky for your partner to see your answers, leave the test for now. Helplines are listed in Settings."
recallPeriod: "last three months"
prompt: "When life is stressful…"
answers:
  scale: likert5
  labels: ["Never", "Rarely", "Sometimes", "Often", "Almost always"]

evidence:
  level: research-based
  model: "Dyadic coping · Bodenmann, 2008"
  measures: "How each of you signals stress, gives comfort, takes over tasks or responds unhelpfully, and how you handle shared pressures."
  origin: "We wrote these questions ourselves, following Guy Bodenmann’s model of how partners cope with stress together. The question about fear is our addition."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. You are not compared with other couples, and the bands are descriptions, not tested cut-offs."
  limits:
    - "This is your view of both of you. Your partner might see it differently, and quiet help often goes unnoticed."
    - "Each part rests on three or four questions, so small differences between you and your partner mean little."
    - "Illness, disability or distance can make support uneven without anyone being at fault."
    - "The test cannot detect or rule out abuse. Stress never excuses frightening a partner."
  sources:
    - citation: "Falconier, Jackson, Hilpert & Bodenmann (2015). Dyadic coping and relationship satisfaction: a meta-analysis. Clinical Psychology Review, 42, 28–46."
      url: "https://doi.org/10.1016/j.cpr.2015.07.002"
    - citation: "Gmelch, Bodenmann, Meuwly, Ledermann, Steffen-Sozinova & Striegl (2008). Dyadisches Coping Inventar (DCI). Journal of Family Research, 20, 185–202."
      url: "https://doi.org/10.20377/jfr-264"

scales:
  - key: total
    name: "Coping together overall"
    description: "How far stress is something that the two of you share and ease for each other. No score here outweighs ever feeling afraid."
    direction: higher-better
    parts: [own-signals, partner-comfort, partner-help, partner-signals, own-comfort, own-help, joint]
    reversedParts: [partner-negative, own-negative]
    bands:
      - id: low
        from: 1
        label: "Weathering stress apart"
        meaning: "When pressure rises, you are each largely left to manage by yourselves."
        motifs: [lantern, cabin]
        insight:
          title: "A bad day, and then a bad evening"
          body: "Trouble at work comes through the door and turns into silence or a quarrel about something else. So a hard week costs you twice. It may be that both of you are running on empty, or that the giving goes mainly one way. The separate parts below can help you see which."
        action:
          title: "Take some weight off from outside"
          body: "Think of the biggest pressure on you and find one source of help with it beyond the relationship: a colleague, a relative, an advice service, your doctor. You deserve some relief now, whatever happens between the two of you."
          goal: { title: "Get outside help with one pressure", category: growth, perWeek: 1 }
      - id: middle
        from: 3
        label: "A team on some days"
        meaning: "You support each other through some stresses and lose each other in others."
        motifs: [bridge, reeds]
        insight:
          title: "It works while one of you is all right"
          body: "When only one of you has had a dreadful day, the other can usually rise to it. The difficult evenings are those when you both arrive needing to be looked after, and a quiet contest begins over who is more tired. Neither of you is wrong about that."
        action:
          title: "Compare batteries"
          body: "Suggest that when you meet or call at the end of the day, you each give your energy a number out of ten. Whoever has more takes the lead. If you are both under four, agree on toast and no serious topics."
          goal: { title: "Swap energy scores with my partner", category: love, perWeek: 4 }
          confronts: true
      - id: high
        from: 4
        label: "Often shares the load"
        meaning: "On most of these questions you describe stress being shared, though any fear still matters by itself."
        motifs: [swans, cabin]
        insight:
          title: "‘What are we going to do?’"
          body: "A letter arrives for one of you, and the word that comes out is ‘we’. The problem is no smaller, but it is being looked at by two people. An overall score can smooth over one painful part, so do read how you each react on the worst days as well."
        action:
          title: "Remember how you got through"
          body: "Think back to a hard stretch that is now behind you, and pick out what helped most, from your partner and from anyone else. Keep that short list somewhere handy, because it is difficult to think of in the middle of the next one."
          goal: { title: "Recall what got me through a hard time", category: mind, perWeek: 1 }

  - key: own-signals
    name: "Saying you are stressed"
    description: "How clearly you let your partner know that you are under pressure and what would help."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Keeps stress from a partner"
        meaning: "You seldom tell your partner when things are getting on top of you."
        motifs: [heron, lantern]
        insight:
          title: "‘Just tired’"
          body: "That is the whole report, on days when there is a great deal more. You may be sparing them, or you may have learned that telling does not go well. Whatever the reason, you end up with two jobs: the problem itself, and looking like someone who has no problem."
        action:
          title: "Say it somewhere"
          body: "Put what is weighing on you into three spoken sentences, to a friend you trust or just to yourself on a walk. Stress that has been put into words is easier to size up, and you stay in charge of who hears it."
          goal: { title: "Put my stress into words", category: mind, perWeek: 3 }
      - id: middle
        from: 2.6
        label: "Tells the facts of a bad day"
        meaning: "Your partner hears that you are stressed, though not always why it hurts or what you need."
        motifs: [stepping-stones, bridge]
        insight:
          title: "All of the plot, little of the feeling"
          body: "Your partner gets who said what in the meeting, in some detail. What may be left out is that it made you feel stupid, or scared for your job. So they respond to the plot, with opinions about your manager, and you come away oddly uncomforted."
        action:
          title: "Add why it got to you"
          body: "After describing what happened, go one layer down with ‘The part that really bothers me is…’ Then ask your partner for the thing that you would like, whether it is ideas, a hug or an hour off."
          goal: { title: "Tell my partner what would help", category: love, perWeek: 2 }
          confronts: true
      - id: high
        from: 4
        label: "Open about own stress"
        meaning: "You tell your partner plainly when you are struggling and what you need."
        motifs: [lighthouse, birds]
        insight:
          title: "You come with subtitles"
          body: "‘I’m in a foul mood and it isn’t you’ saves a whole evening of guessing. By naming stress early, you keep it from being mistaken for coldness. The thing to keep an eye on is the retelling that goes on after it has stopped bringing relief."
        action:
          title: "Mark the end of the working day"
          body: "Give yourself ten minutes between the stress and the rest of the evening: change your clothes, walk round the block, play one loud song. You will find out which parts still need airing and which have already gone."
          goal: { title: "Take ten minutes to change gear", category: body, perWeek: 3 }

  - key: partner-comfort
    name: "Comfort you receive"
    description: "How much listening and encouragement you get from your partner when you are stressed."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Short of a partner’s comfort"
        meaning: "You rarely feel soothed or backed by your partner when things are hard."
        motifs: [cabin, campfire]
        insight:
          title: "Lonelier after telling them"
          body: "You get to the end of the story and they say ‘Hm’, or start on their own. Going without comfort from the person who is supposed to be nearest is a real loss, even when nothing unkind is said. Needing it does not make you demanding."
        action:
          title: "Keep another warm voice close"
          body: "Think of who has left you feeling better in the past: a sibling, an old friend, someone at work. Get in touch before the next bad day, so that the line is already open when you need it."
          goal: { title: "Ring someone who lifts me", category: social, perWeek: 2 }
      - id: middle
        from: 2.6
        label: "Comforted now and then"
        meaning: "Your partner’s support sometimes reaches you and sometimes misses."
        motifs: [campfire, reeds]
        insight:
          title: "Good in a crisis, patchy on a Tuesday"
          body: "When something is obviously serious, your partner tends to be there. The slow, dull stresses get less: half an ear, or a solution that you had already thought of. People often offer the kind of comfort they would want themselves, which may not be your kind."
        action:
          title: "Point to a time they got it right"
          body: "Remind your partner of one occasion when they really helped, and exactly what they did: ‘You just sat with me and said it was unfair.’ Ask for more of that. A success is easier to repeat than a complaint is to fix."
          goal: { title: "Tell my partner what comforts me", category: love, perWeek: 1 }
          confronts: true
      - id: high
        from: 4
        label: "Well comforted by a partner"
        meaning: "You usually feel heard and encouraged when you bring your partner a worry."
        motifs: [swans, campfire]
        insight:
          title: "The problem shrinks in the telling"
          body: "Nothing has been solved, and yet twenty minutes later you are hungry again and can see the funny side. Even in the middle of a bad day, knowing that you will get to tell it later can take off some of the edge."
        action:
          title: "Borrow the kind voice"
          body: "When stress hits and you are on your own, recall the most steadying thing anyone has said to you lately, and say it to yourself in the same tone. Comfort that you have been given can become something you carry."
          goal: { title: "Repeat steadying words to myself", category: mind, perWeek: 2 }

  - key: partner-help
    name: "Practical help you receive"
    description: "How readily your partner takes tasks off you when you are overloaded."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Little help from a partner"
        meaning: "Your jobs stay yours, however much else you are dealing with."
        motifs: [cabin, windmill]
        insight:
          title: "It is all still there when you get back"
          body: "You finish the worst day of the month and every errand has waited for you. Whether your partner cannot help, does not notice or does not offer, the effect on you is the same. Resentment in that position is often just exhaustion with nowhere to go."
        action:
          title: "Shorten your own list"
          body: "In a heavy week, find one task that affects only you and drop it, delay it or do it the lazy way. If a friend or relative has ever said ‘Let me know if I can help’, let them know."
          goal: { title: "Drop or simplify one task", category: mind, perWeek: 2 }
      - id: middle
        from: 2.6
        label: "Helped with some of the load"
        meaning: "Your partner lends a hand at times, often once the need has become obvious."
        motifs: [windmill, stepping-stones]
        insight:
          title: "‘You only had to say’"
          body: "The willingness is there, but you are still the one who has to notice the job, explain it and remember whether it was done. When you are truly swamped, that can feel like more effort than doing it yourself, so you do, and appear to be coping."
        action:
          title: "Agree a busy-week default"
          body: "While things are calm, settle with your partner on one whole job that passes to the other whenever either of you declares a busy week. Include the thinking as well as the doing, and accept each other’s way of doing it."
          goal: { title: "Hand over one whole job when busy", category: love, perWeek: 1 }
          confronts: true
      - id: high
        from: 4
        label: "A partner who steps in"
        meaning: "When you are stretched, your partner takes real work off your hands."
        motifs: [windmill, swans]
        insight:
          title: "Somehow it has been dealt with"
          body: "You surface from a frantic few days to find that the parcel went back and there is food. For some people this is their most fluent way of caring. It is easy to overlook, since what it leaves behind is an absence of problems."
        action:
          title: "Spend the time you were given"
          body: "When a job is taken off you, resist filling the gap with another one. Use at least part of it to lie down, get outside or go to bed early. Recovering is what the help was for."
          goal: { title: "Use freed-up time to rest", category: body, perWeek: 1 }

  - key: partner-negative
    name: "Hurtful responses you meet"
    description: "How often your partner meets stress with dismissal, blame or behaviour that frightens you. Any fear matters, whatever the score."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Seldom brushed off"
        meaning: "Hurtful responses are rare on average, but even one frightening moment deserves attention."
        motifs: [tree, lighthouse]
        insight:
          title: "Tetchy and frightening are different things"
          body: "Most of the time, your stress does not seem to be turned against you. Anyone can be short at the end of a long day. Being scared of a partner is another matter, however rarely it happens, and a confidential domestic abuse helpline will listen even if it was only once."
        action:
          title: "Take your own reading"
          body: "After a tense day, notice privately how you feel around your partner: at ease, irritated or on guard. If the answer is ever on guard or afraid, believe it, and take it to a confidential helpline or your doctor."
          goal: { title: "Notice how I feel after a tense day", category: mind, perWeek: 1 }
      - id: middle
        from: 1.75
        label: "Sometimes met with an edge"
        meaning: "At times your partner’s response leaves you feeling worse, or uneasy."
        motifs: [lantern, reeds]
        insight:
          title: "Checking their mood before you speak"
          body: "Some days you get sympathy and some days a sigh or a lecture, so you have learned to test the air first. That is wearing, and you have not earned it by having problems. Where any of it frightens you, confidential help from a domestic abuse line is there for you too."
        action:
          title: "Get an outside view"
          body: "Tell someone discreet about one of these moments, exactly as it happened, and notice how it sounds aloud. If fear was any part of it, choose a confidential helpline, and call from somewhere that you cannot be overheard."
          goal: { title: "Catch up with someone discreet", category: social, perWeek: 1 }
      - id: high
        from: 3
        label: "Often met with hurt"
        meaning: "Stress regularly brings blame, belittling or fear from your partner, and you deserve support."
        motifs: [lighthouse, cabin]
        insight:
          title: "The reaction has become its own worry"
          body: "When something goes wrong, your first thought may be how your partner will take it. Being mocked, blamed or frightened wears away at anyone’s confidence, and pressure is no excuse for it. You can speak in confidence to a domestic abuse helpline without being sure that the word applies."
        action:
          title: "Find support that is yours alone"
          body: "Contact a confidential helpline, or see a doctor or counsellor by yourself, using a phone or account that your partner has no access to. There is no need to show them this result. If you are in danger, call the emergency number straight away."
          goal: { title: "Make time for my own support", category: social, perWeek: 1 }

  - key: partner-signals
    name: "Hearing about their stress"
    description: "How clearly your partner lets you know that they are under pressure and what would help."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Guessing at a partner’s stress"
        meaning: "Your partner seldom tells you what is weighing on them."
        motifs: [heron, lantern]
        insight:
          title: "Reading the way the door shuts"
          body: "You can tell that something is wrong, and you are told that nothing is. Without the facts it is natural to wonder whether it is you. Some people go silent under strain with everyone. You cannot be expected to answer a need that you have not been told about."
        action:
          title: "Resign as detective"
          body: "When you catch yourself combing the day for clues to your partner’s mood, remind yourself that you do not know and that it is theirs to tell. Turn to something of your own for the next half hour."
          goal: { title: "Give half an hour to my own interests", category: mind, perWeek: 2 }
      - id: middle
        from: 2.6
        label: "Hears a partner’s worries late"
        meaning: "Your partner does open up, often after carrying something for a while."
        motifs: [jetty, bridge]
        insight:
          title: "So that is what last week was about"
          body: "The explanation tends to come several days after the mood, and suddenly the short answers make sense. Your partner may need to understand a worry before they can speak about it. The delay is probably no measure of trust, though it does leave you in the dark meanwhile."
        action:
          title: "Ask for the headline only"
          body: "See whether your partner would be willing to give you a few words early on, such as ‘Work thing, not ready to talk.’ Promise in exchange that you will ask nothing further until they bring it up."
          goal: { title: "Swap one-line stress updates", category: love, perWeek: 2 }
          confronts: true
      - id: high
        from: 4
        label: "A partner who shares worries"
        meaning: "Your partner is open with you about their stress and their needs."
        motifs: [birds, campfire]
        insight:
          title: "You know all their colleagues by name"
          body: "You hear about pressures as they happen, so a bad mood rarely arrives without an explanation. It is a kind of compliment to be the one who is told. It can also be a lot to hold, particularly if you are the only one."
        action:
          title: "Set down what you have heard"
          body: "After a long session of listening, do something that returns you to your own day, like stretching, a chapter of a book or a few minutes outdoors. You can care about a problem without continuing to work on it all night."
          goal: { title: "Recharge after listening", category: mind, perWeek: 2 }

  - key: own-comfort
    name: "Comfort you give"
    description: "How much listening and encouragement you offer when your partner is stressed."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Holds back from comforting"
        meaning: "You tend to keep your distance when your partner is under strain."
        motifs: [stepping-stones, jetty]
        insight:
          title: "Hovering in the doorway"
          body: "You can see that they are upset, and you leave them to it. Perhaps you never know what to say, or have nothing left by evening, or have found that coming closer goes badly. Those are very different reasons, and only the first is a matter of technique."
        action:
          title: "Find out what holds you back"
          body: "Next time you hang back, ask yourself whether you feel awkward, empty or wary. If it is awkward, just sitting nearby counts as comfort. Empty calls for rest. Wary is worth confiding to someone outside the relationship."
          goal: { title: "Notice why I hold back from comforting", category: mind, perWeek: 2 }
      - id: middle
        from: 3
        label: "Comforts, up to a point"
        meaning: "You offer real comfort, though your attention or patience can run out early."
        motifs: [bridge, windmill]
        insight:
          title: "You can see the answer by minute two"
          body: "Once a solution has occurred to you it is hard to keep listening, especially to a problem you have heard before. Wanting to mend it is a form of care. Often, though, the speaker already knows what to do, and is looking for company in how annoying it is."
        action:
          title: "Stay for five more minutes"
          body: "When your partner is telling you about a hard day and you have the energy, let your solution wait. Keep to small signs that you are following, and one sentence about how it must have felt. See where they get to by themselves."
          goal: { title: "Listen without solving", category: love, perWeek: 2 }
      - id: high
        from: 4.3
        label: "A steady shoulder"
        meaning: "You reliably give your partner attention and encouragement when they are stressed."
        motifs: [tree, campfire]
        insight:
          title: "You put the phone face down"
          body: "You can hear in a greeting that it has been a bad one, and you make room. That is a real gift. Look at it next to the comfort you receive, because good listeners can go a long time before anyone, themselves included, asks how their own day was."
        action:
          title: "Give yourself the same hearing"
          body: "Once the evening is quiet, put to yourself the questions that you are so good at: what was hardest today, and what would help? Take the answer as seriously as you would if it came from someone else."
          goal: { title: "Ask myself how my day really was", category: mind, perWeek: 3 }

  - key: own-help
    name: "Practical help you give"
    description: "How readily you take tasks off your partner when they are overloaded."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Keeps to own share of jobs"
        meaning: "You seldom take over your partner’s tasks when they are stretched."
        motifs: [cairn, boat]
        insight:
          title: "Yours are yours and theirs are theirs"
          body: "The division of jobs stays the same whatever kind of week it is. That may be because you live apart, have no slack yourself or would hate to interfere. It keeps things clear, though it does mean that a hard week lands with its full weight on one person."
        action:
          title: "Add one thing to a trip you are making"
          body: "If you have room and would like to, fold a small errand of your partner’s into something that you are doing anyway: collect the parcel, cook double, order the refill. Help that costs little is the kind that lasts."
          goal: { title: "Do one small errand as a kindness", category: love, perWeek: 1 }
      - id: middle
        from: 2.6
        label: "Helps out when it is obvious"
        meaning: "You pitch in when your partner is clearly swamped, and may miss the build-up."
        motifs: [windmill, bridge]
        insight:
          title: "‘Shout if you need anything’"
          body: "You mean it, and when they ask, you come. The difficulty is that overloaded people are bad at working out what they need, so a general offer tends to get ‘No, it’s fine.’ By the time it is plainly not fine, the worst may be over."
        action:
          title: "Look at the week together"
          body: "Ask your partner at the weekend which day ahead looks heaviest, and propose something definite for it: ‘I’ll sort dinner on Wednesday.’ Mention your own worst day too, so that the favour can run both ways."
          goal: { title: "Plan cover for our heaviest days", category: love, perWeek: 1 }
          confronts: true
      - id: high
        from: 4
        label: "Quick to take the load"
        meaning: "You readily pick up extra jobs when your partner is under pressure."
        motifs: [windmill, tree]
        insight:
          title: "Already halfway through their list"
          body: "You hear that they have a deadline and start rearranging your own week. In a crunch, that is worth a great deal. Borrowed jobs do have a way of becoming permanent, however, and help feels different when you are free not to give it."
        action:
          title: "Count what you are still carrying"
          body: "Run through the tasks that you took on ‘just for now’, and note what you gave up to fit them in. Put one of those things of your own back into the week, even in a shortened form."
          goal: { title: "Keep one thing of my own in the week", category: growth, perWeek: 1 }

  - key: own-negative
    name: "Impatience you show"
    description: "How often you meet your partner’s stress with irritation, criticism or half your attention."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Patient with a stressed partner"
        meaning: "You seldom make your partner feel foolish or burdensome for struggling."
        motifs: [jetty, swans]
        insight:
          title: "You let ‘I told you so’ go by"
          body: "Even when you saw the problem coming a month ago, you manage not to bring that up while they are in it. Restraint of this sort is invisible and valuable. It does not require you to have no limits, or never to feel fed up."
        action:
          title: "Give irritation somewhere to go"
          body: "The remarks that you swallow still take a little out of you. Build in something that clears them, such as a fast walk, loud singing or digging the garden, so that your patience stays real."
          goal: { title: "Let off steam in a way I enjoy", category: body, perWeek: 2 }
      - id: middle
        from: 1.9
        label: "Patience sometimes frays"
        meaning: "When you are tired or have heard it before, your impatience can show."
        motifs: [reeds, waterfall]
        insight:
          title: "The sigh gets out first"
          body: "It is the same complaint about the same person for the ninth time, and your face says so before you can stop it. Often the irritation is helplessness: you hate seeing them unhappy, and nothing that you suggest gets used."
        action:
          title: "Offer a later, better ear"
          body: "When you have nothing to give, tell your partner so kindly, and ask to hear it at a set time: ‘I want to listen properly. Can I eat first?’ An honest delay hurts less than ten minutes of pretending."
          goal: { title: "Ask for a breather before listening", category: love, perWeek: 1 }
          confronts: true
      - id: high
        from: 3.3
        label: "Little patience left"
        meaning: "Your partner’s stress often brings out sharpness or withdrawal in you."
        motifs: [cabin, stepping-stones]
        insight:
          title: "‘You think you’ve had a bad day?’"
          body: "Their troubles land on you as one more demand, and something curt comes out. Sympathy can dry up in people who are overloaded, or who have long gone without any themselves. The sharpness can still hurt, and it is also a sign that you need something."
        action:
          title: "Refill before you meet"
          body: "See to your own basics before the time of day when you usually snap: eat something, sit in silence, get a grumble out with a friend. If the resentment is still there when you are rested, explore it with a counsellor of your own."
          goal: { title: "Take a breather before the evening", category: body, perWeek: 4 }

  - key: joint
    name: "Facing things together"
    description: "How far you plan and recover as a pair when a pressure affects you both."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Same worry, separate corners"
        meaning: "Shared problems tend to be handled separately, or by one of you alone."
        motifs: [bridge, lantern]
        insight:
          title: "Both awake, neither speaking"
          body: "The bill or the diagnosis belongs to both of you, and you each lie there with your own copy. Perhaps one makes lists while the other cannot bear to look. Different ways of being worried are easily mistaken for nagging on one side and not caring on the other."
        action:
          title: "Put the problem on the table"
          body: "Ask your partner for twenty minutes on one shared worry. Sit on the same side, with the letter or the figures in front of you, and stop once you each have a single next step. Do something pleasant straight afterwards."
          goal: { title: "Twenty minutes on a shared problem", category: love, perWeek: 1 }
          confronts: true
      - id: middle
        from: 2.6
        label: "Pulls together when it counts"
        meaning: "You join forces over some shared pressures, and drift into coping separately with others."
        motifs: [windmill, path]
        insight:
          title: "An efficient little firm"
          body: "Given a move or a family emergency, you can divide the jobs and get through. What tends to be skipped is the part afterwards, when you would flop down together and say how awful that was. Without it, you can finish a hard month successful and slightly estranged."
        action:
          title: "Plan the recovery too"
          body: "When a demanding patch is coming, propose something small for the far side of it: chips on a bench, a slow morning, a film that you have both seen before. Treat it as the last item on the job list."
          goal: { title: "Unwind together after a hard stretch", category: love, perWeek: 1 }
          confronts: true
      - id: high
        from: 4
        label: "Side by side under pressure"
        meaning: "You plan, share out and recover from common troubles as a pair."
        motifs: [boat, swans]
        insight:
          title: "One rings round, one finds the paperwork"
          body: "When the car fails or the rent goes up, you each find your part with hardly a word, and someone remembers to make tea. Having come through before, you meet the next problem with some confidence. Capable pairs can look so self-sufficient that nobody thinks to offer them help."
        action:
          title: "Let a third person in"
          body: "Mention one current pressure to a friend or relative, and accept whatever they offer, even if it is only soup. Some troubles are too long for two people, and it helps to have others already in the picture."
          goal: { title: "Keep a friend in the picture", category: social, perWeek: 1 }

items:
  - { scale: own-signals, prompt: "When I am under stress…", text: "I say so before my partner has to work it out." }
  - { scale: partner-comfort, prompt: "When I am under stress…", text: "My partner stops what they are doing to hear about it." }
  - { scale: partner-help, prompt: "When I am under stress…", text: "My partner takes an errand off my hands without being asked." }
  - { scale: partner-negative, prompt: "When I am under stress…", text: "My partner makes me feel silly for being bothered." }
  - { scale: own-signals, prompt: "When I am under stress…", text: "I put on a brave face for my partner.", reverse: true }
  - { scale: partner-help, prompt: "When I am under stress…", text: "My partner rearranges their own plans to buy me some time." }
  - { scale: partner-comfort, prompt: "When I am under stress…", text: "My partner finds words or gestures that steady me." }
  - { scale: partner-negative, prompt: "When I am under stress…", text: "I get a lecture from my partner on what I should have done." }
  - { scale: own-signals, prompt: "When I am under stress…", text: "I am clear with my partner about whether I want ideas, comfort or space." }
  - { scale: partner-comfort, prompt: "When I am under stress…", text: "My partner checks later to see how I am doing." }
  - { scale: partner-negative, prompt: "When I am under stress…", text: "My partner acts as though my troubles are a nuisance." }
  - { scale: partner-help, prompt: "When I am under stress…", text: "My partner sees to meals or arrangements so that I can forget about them." }
  - { scale: partner-signals, prompt: "When my partner is under stress…", text: "I hear about it from them while it is still going on." }
  - { scale: own-comfort, prompt: "When my partner is under stress…", text: "I let them tell the whole story, with my full attention." }
  - { scale: own-help, prompt: "When my partner is under stress…", text: "I quietly cross something off their list for them." }
  - { scale: own-negative, prompt: "When my partner is under stress…", text: "I sigh or glance at my phone while they talk about it." }
  - { scale: partner-signals, prompt: "When my partner is under stress…", text: "They insist that all is well when I can see otherwise.", reverse: true }
  - { scale: own-help, prompt: "When my partner is under stress…", text: "I shift my own day around to give them a break." }
  - { scale: own-comfort, prompt: "When my partner is under stress…", text: "I remind them of what they are doing well." }
  - { scale: partner-negative, prompt: "When my partner is under stress…", text: "They behave in ways that make me afraid of them.", support: { topic: partner-fear, answers: [2, 3, 4, 5] } }
  - { scale: partner-signals, prompt: "When my partner is under stress…", text: "They spell out what they would like from me." }
  - { scale: own-negative, prompt: "When my partner is under stress…", text: "I turn it into a contest over who has it harder." }
  - { scale: own-comfort, prompt: "When my partner is under stress…", text: "I get in touch during the day to show that I am thinking of them." }
  - { scale: own-help, prompt: "When my partner is under stress…", text: "I handle our plans and decisions until they have room to think." }
  - { scale: joint, prompt: "When something is hard on us both…", text: "We sit down and agree who will do what." }
  - { scale: own-negative, prompt: "When something is hard on us both…", text: "I tell my partner that they are making too much of it." }
  - { scale: joint, prompt: "When something is hard on us both…", text: "We find something to laugh about or enjoy together in the middle of it." }
  - { scale: own-signals, prompt: "When something is hard on us both…", text: "I admit to my partner which part worries me most." }
  - { scale: joint, prompt: "When something is hard on us both…", text: "We each go off and worry alone.", reverse: true }

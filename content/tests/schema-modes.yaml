id: schema-modes
version: 1
revision: 1
title: "Schema modes"
area: social
access: premium
icon: layers
minutes: 7
scoring: mean
lead: top
purpose: "Fourteen sides of you that take turns in charge, from the hurt and the guarded to the playful and the steady."
audience: "Any adult."
instructions: "A mode is a state of mind that takes over for a while and then passes. Everyone has several. Answer for how often each statement has been true in the last few months, including the ones you are not proud of."
recallPeriod: "last few months"
prompt: "How often has this been true?"
answers:
  scale: likert5
  labels: ["Never", "Rarely", "Sometimes", "Often", "Almost always"]

evidence:
  level: research-based
  model: "Schema modes · Lobbestael and others, 2010"
  measures: "How often you are in each of fourteen states of mind described in schema therapy: raw feelings, ways of protecting yourself, inner critics and healthy sides."
  origin: "We wrote these questions ourselves, following the modes studied with the short Schema Mode Inventory, and gave each mode a plain name."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions. With four questions for each mode, small differences between scores mean little."
  sample: "None. Your scores are not compared with other people’s."
  limits:
    - "The model was designed for use with a therapist. This test cannot diagnose a personality disorder or anything else."
    - "Your scores say nothing about your childhood or your parents."
    - "Some modes are hard to see from the inside, and several overlap."
    - "If someone is mistreating you, going along with them or shutting down may be how you stay safe. The suggestions here are for safe relationships."
  sources:
    - citation: "Lobbestael, van Vreeswijk, Spinhoven, Schouten & Arntz (2010). Reliability and validity of the short Schema Mode Inventory. Behavioural and Cognitive Psychotherapy, 38, 437–458."
      url: "https://doi.org/10.1017/S1352465810000226"

scales:
  - key: vulnerable
    name: "The hurt side"
    group: "Raw feelings and urges"
    description: "How often you feel small, unwanted or afraid of being left."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Seldom feels small"
        meaning: "Feelings of being lost or unwanted rarely take you over."
        motifs: [tree, lighthouse]
        insight:
          title: "A cancelled plan is just a plan"
          body: "When a friend pulls out of dinner, you tend to believe the reason they give. Little knocks don’t often open on to anything deeper. Because you seem so solid, people may forget to check on you on the rare day when one does."
        action:
          title: "Mention the small bruise"
          body: "When something does sting a little, let a person close to you know, even though you could manage alone. ‘That got to me more than I expected’ is plenty. It gives them practice at looking after you, and gives you practice at allowing it."
          goal: { title: "Say when something got to me", category: social, perWeek: 1 }
      - id: middle
        from: 2.25
        label: "Has some tender spots"
        meaning: "Certain moments leave you feeling small or left behind."
        motifs: [reeds, lantern]
        insight:
          title: "Bigger than the occasion"
          body: "Most things roll off you, and then a photo of a gathering you weren’t asked to ruins an afternoon. When a feeling is several sizes too large for its cause, it has usually touched something you need very much, such as being wanted or kept in mind."
        action:
          title: "Find the need under the sting"
          body: "Next time you feel that sudden drop, finish this sentence in private: ‘What I needed just then was…’ Then look for a modest way to get some of it today, perhaps from a different person than the one who set it off."
          goal: { title: "Name what I needed when it hurt", category: mind, perWeek: 2 }
      - id: high
        from: 3.5
        label: "Hurt lies near the surface"
        meaning: "You often feel fragile, alone or afraid that people will go."
        motifs: [cabin, lantern]
        insight:
          title: "Small inside a grown-up day"
          body: "You can be answering emails and buying groceries while feeling like someone left behind at a station. In that state it seems that nobody will ever come. It is a state, though, and it does shift. What it asks for, comfort and company, is entirely reasonable."
        action:
          title: "Comfort first, conclusions later"
          body: "When the feeling comes, put off deciding what anybody thinks of you. Get warm, have something to eat or drink, and contact one safe person. If you spend much of your week in this place, a counsellor can help you look after it."
          goal: { title: "Comfort myself when I feel small", category: mind, perWeek: 3 }
  - key: angry
    name: "The angry side"
    group: "Raw feelings and urges"
    description: "How often you burn with a sense of being unheard or unfairly treated."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Carries little resentment"
        meaning: "You seldom stew over being overlooked or wronged."
        motifs: [jetty, swans]
        insight:
          title: "Few arguments in the shower"
          body: "You don’t spend much of your day drafting speeches to people who have wronged you. That may be because you are treated fairly, or because you let things go. Anger does have one useful job, which is to tell you when a deal has become lopsided."
        action:
          title: "Listen for the quiet version"
          body: "Your annoyance may show up as a sigh, or as reluctance to answer a certain person. Once a week, ask yourself whether any arrangement has started to feel uneven. If one has, suggest an adjustment while you still feel friendly about it."
          goal: { title: "Check whether anything feels unfair", category: mind, perWeek: 1 }
      - id: middle
        from: 2.25
        label: "Simmers now and then"
        meaning: "Feeling unheard or short-changed sometimes gets under your skin."
        motifs: [campfire, reeds]
        insight:
          title: "Loading the dishwasher loudly"
          body: "When you feel taken for granted, it may come out sideways: clipped replies, a pointed ‘No, it’s fine.’ You are hoping someone will notice and ask. They usually do notice the mood, but they seldom guess the reason, so the original complaint goes unheard again."
        action:
          title: "Add the subtitles"
          body: "When you catch yourself being brisk at someone you trust, supply the missing line: ‘I’m cross because I wanted to be asked.’ Keep it to one sentence about one event. It feels more exposed than huffing, and it is over much sooner."
          goal: { title: "Put annoyance into one sentence", category: social, perWeek: 1 }
      - id: high
        from: 3.5
        label: "Often burns at unfairness"
        meaning: "You frequently feel angry at being ignored or treated unjustly."
        motifs: [waterfall, bridge]
        insight:
          title: "Each slight brings its relatives"
          body: "Being talked over today arrives with every other time you were talked over, and you feel the whole lot at once. Others see only the latest incident and think you are overreacting. There is often a fair point inside the anger, which gets lost in the heat."
        action:
          title: "Two drafts"
          body: "Pour the furious version on to paper that nobody will see. Leave it overnight, then underline the one line that says what you want to be different. If it is safe to raise, that line is your second draft, and the only part to deliver."
          goal: { title: "Find the request inside my anger", category: mind, perWeek: 2 }
  - key: enraged
    name: "The explosive side"
    group: "Raw feelings and urges"
    description: "How often anger breaks out of your control."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Temper stays in hand"
        meaning: "Your anger seldom, if ever, runs away with you."
        motifs: [heron, cairn]
        insight:
          title: "Angry, and still steering"
          body: "Even when you are livid, some part of you generally stays at the controls, choosing the words and putting the mug down gently. People can disagree with you without watching the door. One side effect is that they may not realise how much something has upset you."
        action:
          title: "State the temperature"
          body: "If your anger hardly shows, give people the reading in words: ‘I know I sound calm, but I’m really unhappy about this.’ You keep your self-control, and they get information that they would otherwise have missed."
          goal: { title: "Say calmly how strongly I feel", category: social, perWeek: 1 }
      - id: middle
        from: 1.75
        label: "Boils over at times"
        meaning: "Now and then your anger goes further than you intended."
        motifs: [waterfall, jetty]
        insight:
          title: "It only seems to come from nowhere"
          body: "Looking back at the last time you blew up, there was probably a run-up: a poor night, a skipped meal, a hot face, a voice getting faster. The outburst is over quickly for you. For whoever was in the room, it can last a good deal longer."
        action:
          title: "Learn your first signal"
          body: "Work out the earliest thing your body does on the way to losing your temper, whether it is jaw, chest or hands. Check for it at the most pressured point of each day. When it is there, take ten minutes elsewhere. If your temper has frightened anyone, ask a doctor or counsellor for help with it."
          goal: { title: "Check for my early anger signal", category: body, perWeek: 5 }
      - id: high
        from: 3.25
        label: "Anger can take over"
        meaning: "Your anger gets out of control often enough that help with it would be worthwhile."
        support: distress
        motifs: [jetty, stepping-stones]
        insight:
          title: "The quiet afterwards"
          body: "For a few minutes the rage is all there is, and then you are left with the damage and people’s faces. It can frighten them, and perhaps you as well. Answering honestly took nerve. What you do when angry is yours to change, and people do learn how."
        action:
          title: "Leave early, and get some backing"
          body: "At the first surge, say that you are taking a break and go somewhere else for half an hour. Don’t drive or drink. Rehearse that exit while calm, and ask a doctor or counsellor about help with anger. If anyone is in danger, call emergency services."
          goal: { title: "Rehearse my cool-down exit", category: mind, perWeek: 3 }
  - key: impulsive
    name: "The impulsive side"
    group: "Raw feelings and urges"
    description: "How often a want turns into an action before you have weighed it."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Urges can wait"
        meaning: "You usually leave a gap between wanting something and acting on it."
        motifs: [cairn, heron]
        insight:
          title: "Tomorrow’s you gets a vote"
          body: "Things sit in your online basket until you have forgotten why you wanted them. You rarely wake up with something to undo. The same filter that catches the bad ideas can catch a few harmless, lovely ones too, like getting off the bus because the park looks nice."
        action:
          title: "Let one whim through"
          body: "Set aside an hour or a few coins each week with no plan attached. When a harmless fancy strikes, follow it before you have finished listing the reasons against. The limit is already set, so your careful side can take the time off."
          goal: { title: "Follow one harmless whim", category: growth, perWeek: 1 }
      - id: middle
        from: 2.25
        label: "Has impulsive moments"
        meaning: "In certain moods you act first and think afterwards."
        motifs: [balloon, boat]
        insight:
          title: "‘Oh, why not’"
          body: "You can be sensible for days, and then a particular mood signs for everything: the extra round, the late message, the thing in the sale. It often follows a stretch of being very good. A part of you that feels short of treats tends to help itself."
        action:
          title: "Get the treat in first"
          body: "Look at when your last few regretted impulses happened, and plan something you really like for just before that point in the week. A pleasure you chose in advance takes much of the force out of the one that ambushes you."
          goal: { title: "Plan a treat before I crave one", category: mind, perWeek: 2 }
      - id: high
        from: 3.5
        label: "Urges pull hard"
        meaning: "Strong urges often carry you along before you have counted the cost."
        motifs: [waterfall, balloon]
        insight:
          title: "Now is very loud"
          body: "When you want something, later hardly seems real. That makes you spontaneous and often great fun, and it leaves a calmer version of you to deal with the parcels and the apologies. An urge feels as though it will grow for ever, but left alone it usually crests and fades."
        action:
          title: "Build in a speed bump"
          body: "Put one obstacle between you and your costliest impulse. Remove the saved card, or type heated messages in your notes first. Tell yourself you can go ahead in twenty minutes if you still want to, and do something else until then."
          goal: { title: "Wait twenty minutes on an urge", category: mind, perWeek: 3 }
  - key: undisciplined
    name: "The reluctant side"
    group: "Raw feelings and urges"
    description: "How often boredom or frustration makes you drop what needs doing."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Sticks with the dull bits"
        meaning: "You can put up with tedium and frustration to get something done."
        motifs: [windmill, path]
        insight:
          title: "You don’t wait to feel like it"
          body: "The bins go out and the form goes in, whatever your mood has to say. Being able to bear boredom quietly improves almost everything else. It can also keep you plodding through a bad book, or a stale commitment, simply because you started."
        action:
          title: "Quit something on purpose"
          body: "Look over what you are currently seeing through, and ask of each thing whether you would begin it today. If one gets a clear no and nobody depends on it, stop. Giving up by decision is a different skill from persevering, and worth having."
          goal: { title: "Review what is worth finishing", category: growth, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Stalls on some chores"
        meaning: "You get through most dull tasks, while a few keep sliding."
        motifs: [stepping-stones, boat]
        insight:
          title: "Fine, as long as someone is waiting"
          body: "You probably manage tedious things when another person is counting on them. The ones that slide are those that only affect you: the dentist, the pension, the exercises for your knee. With nobody to let down, ‘I don’t want to’ wins by default."
        action:
          title: "Pair it with something good"
          body: "Keep a favourite podcast, playlist or pastry strictly for your own neglected admin. Give the pair of them twenty minutes at the same time each week. The reluctant part of you responds much better to a bribe than to a lecture."
          goal: { title: "Pair a chore with a pleasure", category: growth, perWeek: 1 }
      - id: high
        from: 3.5
        label: "Tedium is hard to bear"
        meaning: "Boring or frustrating tasks often get abandoned or left unstarted."
        motifs: [stepping-stones, windmill]
        insight:
          title: "Everything in you says no"
          body: "Faced with a dull task, you may feel something close to a physical refusal. Walking away brings instant relief, which is why it keeps happening. Calling it laziness explains nothing. The hard part is a few minutes of discomfort, and those are usually bunched at the start."
        action:
          title: "Stay two minutes past the groan"
          body: "Begin something you have been dodging, and wait for the moment you want to stop. Carry on for just two minutes beyond it, then finish with a clear conscience. You are practising being bored and staying, so how much gets done hardly matters."
          goal: { title: "Give a dull task two more minutes", category: growth, perWeek: 4 }
  - key: compliant
    name: "The pleaser"
    group: "Ways of protecting yourself"
    description: "How often you go along with others to keep their approval."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Little need to please"
        meaning: "You can let someone be displeased without abandoning your own view."
        motifs: [lighthouse, boat]
        insight:
          title: "You can survive a frown"
          body: "Someone can be a bit put out with you and you will still sleep. So when you do a favour, it is because you chose to, and there is no bill later. People who find refusing harder may agree to your plans without your ever suspecting they had doubts."
        action:
          title: "Make no easy for others"
          body: "When you ask something of an obliging person, build in the way out: ‘I have another option, so please say if it’s a bother.’ If they do decline, thank them cheerfully. They will be watching to see whether you meant it."
          goal: { title: "Give someone an easy way to say no", category: social, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Eager to please at times"
        meaning: "In some company you hide your own wishes to stay in favour."
        motifs: [reeds, swans]
        insight:
          title: "You hear your voice change"
          body: "With most people you are yourself. Around one or two, perhaps a boss or a relative, you turn brighter and more agreeable, and come away oddly tired. That tiredness is useful information. It marks the places where approval still feels like something you could lose."
        action:
          title: "Decide before you arrive"
          body: "Ahead of seeing someone you tend to bend for, settle one thing privately, such as when you will leave or what you won’t take on. Holding to a decision is much easier than making one while they are looking at you."
          goal: { title: "Set one limit before meeting up", category: social, perWeek: 1 }
      - id: high
        from: 3.5
        label: "Keeps everyone happy"
        meaning: "You often put away your own wishes to avoid displeasing people."
        motifs: [reeds, lantern]
        insight:
          title: "Yes is out before you’ve checked"
          body: "You read what people want so quickly that your own preference hardly gets time to form. Asked where you would like to eat, you may honestly not know. This has probably spared you a lot of friction. It also means that people who love you have less of you to go on."
        action:
          title: "Buy yourself an hour"
          body: "Answer requests with ‘Let me check and come back to you.’ Use the pause to notice whether your heart rose or sank. Start with people who are safe to disappoint. Even if you still agree, you will have consulted yourself first."
          goal: { title: "Pause before I say yes", category: social, perWeek: 3 }
  - key: detached
    name: "The wall"
    group: "Ways of protecting yourself"
    description: "How often you switch off your feelings and keep people at a distance."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Stays emotionally present"
        meaning: "You tend to remain in touch with your feelings, and with people, under strain."
        motifs: [bridge, wildflowers]
        insight:
          title: "You stay in the room"
          body: "When a conversation turns painful, you are generally still there behind your eyes, feeling it. People can tell, and it is part of why they trust you. Without much of an off switch, though, an emotional day can leave you properly wrung out."
        action:
          title: "Take a breather by choice"
          body: "After an intense conversation, give yourself a quarter of an hour of something plain and absorbing, like chopping vegetables or sorting a drawer. A little distance, taken deliberately and for a set time, helps you to stay open the rest of the day."
          goal: { title: "Do something plain after a big talk", category: mind, perWeek: 2 }
      - id: middle
        from: 2.25
        label: "Shuts down at times"
        meaning: "When feelings run high, you sometimes go blank or distant."
        motifs: [heron, cabin]
        insight:
          title: "The fuse trips"
          body: "Up to a point you are fully there. Past it, something clicks off and you hear yourself saying ‘I don’t know’ in a level voice. To the other person it can look like not caring, when it more often means that there was too much to feel at once."
        action:
          title: "Put a note on the door"
          body: "When you notice the blankness, say so: ‘I’ve gone a bit numb. I do care, and I’ll come back to this tonight.’ Then keep the appointment. A closed door is far easier for people to bear when it says when you will return."
          goal: { title: "Say when I have switched off", category: social, perWeek: 1 }
      - id: high
        from: 3.5
        label: "Often behind a wall"
        meaning: "You spend a lot of time numb or at a distance from people."
        motifs: [cabin, bridge]
        insight:
          title: "Safe, and a little far away"
          body: "You function well and say that you are fine, and it isn’t exactly untrue, because you don’t feel much of anything. A wall like this usually went up for good reasons. Its flaw is that it can’t sort the post, so pleasure and affection get stopped along with the pain."
        action:
          title: "Open a small window"
          body: "Once a day, stop over something mild, like hot water on your hands or a song you used to love, and find one word for what you notice. Go gently and force nothing. If the numbness is constant, or followed something frightening, take it to a counsellor or doctor."
          goal: { title: "Find one word for what I feel", category: mind, perWeek: 5 }
  - key: self-soothing
    name: "The escape artist"
    group: "Ways of protecting yourself"
    description: "How often you use screens, snacks, work or busyness to keep feelings away."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Seldom needs to numb out"
        meaning: "You rarely use activity or comforts to block a feeling."
        motifs: [jetty, heron]
        insight:
          title: "Silence doesn’t chase you"
          body: "You can wait for a train with only your thoughts, even on a day when they are poor company. When you watch three episodes, it is usually because the programme is good. Your pleasures get to be pleasures, since they have no second job to do."
        action:
          title: "Give a pleasure the whole stage"
          body: "Choose something you enjoy and do it with nothing else running: an album from start to finish, a meal without a screen. You are well placed to get the full flavour, and it keeps a dependable comfort ready for harder times."
          goal: { title: "Enjoy one thing with nothing else on", category: mind, perWeek: 2 }
      - id: middle
        from: 2.5
        label: "Escapes after hard days"
        meaning: "You sometimes reach for a distraction to avoid how you feel."
        motifs: [boat, reeds]
        insight:
          title: "Rest or hiding?"
          body: "The same sofa and the same screen can be either, and you do some of each. You can tell them apart by how they end. After rest you are ready to get up. After hiding, the feeling is waiting where you left it, and it is somehow midnight."
        action:
          title: "Say what you are escaping"
          body: "Before pressing play or opening the cupboard, name the thing in a few words: ‘I’m rattled about that call.’ Then go ahead if you like. A feeling that has been acknowledged often needs a much smaller dose of distraction."
          goal: { title: "Name the feeling before I switch off", category: mind, perWeek: 3 }
      - id: high
        from: 3.75
        label: "Keeps feelings drowned out"
        meaning: "You often keep yourself occupied or soothed so that feelings can’t surface."
        motifs: [jetty, lantern]
        insight:
          title: "Never a gap"
          body: "A podcast for the shower, a feed for the lift, one more task before bed. Each is harmless, and together they make sure that you are never alone with whatever is underneath. It does bring relief. But a feeling that is always avoided never gets the chance to prove bearable."
        action:
          title: "Leave three minutes unfilled"
          body: "Let one short, everyday gap stay empty, such as the time it takes tea to brew. See what turns up, and let it be there until the time is over. If one of your escapes has become hard to stop, a doctor or counsellor can help without judging."
          goal: { title: "Leave three minutes unfilled", category: mind, perWeek: 4 }
  - key: self-aggrandising
    name: "The star"
    group: "Ways of protecting yourself"
    description: "How often you need to be the best or the most admired in order to feel secure."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Content to be one of many"
        meaning: "You seldom need to outshine people to feel all right."
        motifs: [wildflowers, birds]
        insight:
          title: "No league table running"
          body: "Someone can tell you about their promotion without your searching for something to top it. That makes you restful to be around. A dislike of showing off can go a step too far, however, if good work of yours ends up with nobody’s name on it."
        action:
          title: "Sign your work"
          body: "When something you did goes well, say so once in a plain sentence, using ‘I’ where you would normally hide in ‘we’. Reporting a fact is a long way from boasting, and people who care about you like to know."
          goal: { title: "Own one thing I did well", category: growth, perWeek: 1 }
      - id: middle
        from: 2.25
        label: "Keen to impress at times"
        meaning: "In some company you feel a pull to impress or compete."
        motifs: [balloon, heron]
        insight:
          title: "The casually dropped achievement"
          body: "Among old friends you have nothing to prove. Put you beside someone dazzling and you may hear yourself working a credential into the conversation. The urge to look bigger tends to come just after a moment of feeling smaller, often too quick to notice."
        action:
          title: "Stay with their story"
          body: "When you feel your own better story loading, hold it and put a second question to the other person about theirs. Notice how the conversation feels afterwards. People generally warm more to someone who was interested than to someone who was impressive."
          goal: { title: "Ask someone a follow-up question", category: social, perWeek: 2 }
      - id: high
        from: 3.5
        label: "Feels safest when admired"
        meaning: "You often rely on standing out or coming first to feel secure."
        motifs: [lighthouse, balloon]
        insight:
          title: "Applause wears off quickly"
          body: "You walk into a room and know within minutes where you rank. That drive may have taken you a long way. It is also hard work, since admiration has to be won again each day, and it never quite answers whether people would like you on an ordinary one."
        action:
          title: "Be unimpressive with someone"
          body: "With a person you trust, admit to something you find difficult, and resist turning it into a tale of triumph. Or join them in something they do better than you. Watch whether they really think less of you, or seem to move a little closer."
          goal: { title: "Let someone see an ordinary side of me", category: social, perWeek: 1 }
  - key: attacking
    name: "The fighter"
    group: "Ways of protecting yourself"
    description: "How often you belittle or intimidate people so that they can’t get at you."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Fights fair"
        meaning: "You rarely try to wound or intimidate, even when threatened."
        motifs: [swans, bridge]
        insight:
          title: "You know where it would hurt"
          body: "Like anyone, you know the one remark that would flatten each person close to you. Even mid-argument, you nearly always leave it unsaid. That restraint is why people can afford to show you their weak places, and why your quarrels tend to heal cleanly."
        action:
          title: "Keep a shield handy"
          body: "Not everyone plays by your rules, so prepare a line for when somebody gets nasty: ‘I’ll talk about this, but not like that.’ Say it aloud a few times in private. With a person who frightens you, skip the line and just get away."
          goal: { title: "Practise a calm line for put-downs", category: social, perWeek: 1 }
      - id: middle
        from: 1.75
        label: "Stings when cornered"
        meaning: "When you feel threatened, you sometimes aim to hurt."
        motifs: [heron, waterfall]
        insight:
          title: "The remark you can’t take back"
          body: "Feel mocked or cornered, and something precise and unkind can be out in a second. It works, in that the other person stops. But they may remember the wording for years, long after you have both forgotten that you were the one who felt hurt first."
        action:
          title: "Say ‘ouch’ instead"
          body: "When the perfect cutting reply arrives, take it as a sign that something landed on you. Report that: ‘That stung.’ If the barb has already gone out, go back the same day and withdraw it, with no ‘but you’ attached. Should anyone close seem wary of you, take that to a counsellor."
          goal: { title: "Hold back a cutting reply", category: social, perWeek: 2 }
      - id: high
        from: 3.25
        label: "Comes out fighting"
        meaning: "You often protect yourself by making other people feel small or wary."
        motifs: [bridge, stepping-stones]
        insight:
          title: "Nobody messes with you"
          body: "If it seems that people either push or get pushed, striking first makes sense. It does real harm, though, and those around you may be agreeing because they are afraid. You end up well defended and seldom told the truth. A way of protecting yourself that was learned can be replaced."
        action:
          title: "Call a one-day ceasefire"
          body: "Go a whole day with no put-downs, threats or scores settled, walking away when you have to. Note each moment you wanted to strike and what you felt just before. Bring those notes to a counsellor, and do it soon if anyone close to you seems scared of you."
          goal: { title: "Go a day without a put-down", category: social, perWeek: 4 }
  - key: punitive
    name: "The punisher"
    group: "Inner critics"
    description: "How often an inner voice tells you that you are bad and deserve to suffer."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "A merciful inner judge"
        meaning: "You seldom treat your faults or needs as grounds for punishment."
        motifs: [tree, wildflowers]
        insight:
          title: "Guilt does its job and goes"
          body: "When you have behaved badly you feel it, make amends and are eventually done. You don’t often slide from ‘I did a bad thing’ into ‘I am one.’ This probably makes it easier for you to apologise, since admitting fault doesn’t put your whole self on trial."
        action:
          title: "Be first to say sorry"
          body: "In a small standoff where both of you had a part, own your share without waiting for theirs. It costs you less than it would cost someone with a harsher judge inside, and it often frees them to follow."
          goal: { title: "Own my part first", category: social, perWeek: 1 }
      - id: middle
        from: 2
        label: "Inner judge has harsh days"
        meaning: "At times you condemn yourself for ordinary faults or needs."
        motifs: [reeds, cairn]
        insight:
          title: "Some offences get no hearing"
          body: "You can pardon yourself for most things, but one or two bring instant shame: crying, perhaps, or needing help, or being a nuisance. It is as though an old law were still on the books. You would probably never dream of enforcing it on anybody else."
        action:
          title: "Read the rule aloud"
          body: "When shame flares, spell out the rule you have supposedly broken, such as ‘I must never inconvenience anyone.’ Ask whether you would teach it to a child you love. If you wouldn’t, say the version that you would teach, and go by that one today."
          goal: { title: "Rewrite one harsh rule", category: mind, perWeek: 1 }
      - id: high
        from: 3.25
        label: "A punishing inner judge"
        meaning: "You often feel that you are bad or undeserving, and you deserve support with that."
        support: distress
        motifs: [lantern, cabin]
        insight:
          title: "The verdict is always the same"
          body: "Speak up and you were selfish. Stay quiet and you were weak. A judge who finds you guilty whatever you do has stopped looking at the evidence. This voice may pose as your conscience, but a conscience shows you a way to put things right, and then lets you go."
        action:
          title: "Interrupt the hearing"
          body: "When the voice starts, answer briefly, ‘That’s the punisher, and I’m not taking this now’, and turn to something in front of you. It is much easier with an ally, so consider telling a counsellor or doctor. If it urges you to hurt yourself, ring a support line at once."
          goal: { title: "Turn away from a punishing thought", category: mind, perWeek: 4 }
  - key: demanding
    name: "The taskmaster"
    group: "Inner critics"
    description: "How often an inner voice insists that you do more and do it better."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Knows when enough is done"
        meaning: "You can stop, rest and leave things imperfect without much guilt."
        motifs: [jetty, wildflowers]
        insight:
          title: "The rest can wait until morning"
          body: "An unfinished list doesn’t follow you into the bath. You do what the job needs and then you stop, which some people spend years trying to learn. With little pressure from within, your best efforts tend to come when something really interests you."
        action:
          title: "Be a perfectionist for fun"
          body: "Find one thing that you would enjoy doing unusually well, whether it is a loaf, a letter or a flower bed. Give it more care than it strictly needs. High standards are a pleasure when you are the one who invited them."
          goal: { title: "Do one thing well for the joy of it", category: growth, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Rests once it is earned"
        meaning: "You can ease off, though usually only after meeting your own quota."
        motifs: [windmill, cairn]
        insight:
          title: "Just one more thing first"
          body: "You do relax, provided the day has been productive enough to pay for it. That works until you are ill, sad or simply slow, and can’t meet the price. So the days on which you most need a rest are the ones when you are least likely to allow it."
        action:
          title: "Take the break first"
          body: "Once or twice a week, reverse the usual order. Have the coffee in the sun or read the chapter while the jobs are still undone. Expect some inner tutting, and check afterwards whether anything really suffered for the wait."
          goal: { title: "Rest before the list is finished", category: mind, perWeek: 2 }
      - id: high
        from: 3.75
        label: "Never off duty"
        meaning: "You live under steady inner pressure to achieve and get things right."
        motifs: [windmill, jetty]
        insight:
          title: "The finishing line keeps moving"
          body: "You complete something big, feel about four seconds of relief, and see the next thing. Others call you reliable and wonder how you do it. From the inside it may feel like barely keeping up, because whatever you manage is at once redefined as the minimum."
        action:
          title: "Define done in advance"
          body: "Before starting a task, state what good enough will look like and when you will stop. When you get there, close the lid, even though you can see improvements. The discomfort that follows is the old standard complaining, and it fades if you leave it."
          goal: { title: "Stop at good enough", category: mind, perWeek: 3 }
  - key: contented
    name: "The playful side"
    group: "Healthy sides"
    description: "How often you feel safe, light-hearted and free to enjoy yourself."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Play has gone quiet"
        meaning: "Carefree, contented moments have been scarce for you."
        motifs: [lantern, wildflowers]
        insight:
          title: "When did you last muck about?"
          body: "If you have to think hard, life has probably been asking you to be serious for a long while. Playfulness comes out when it feels safe and there is a little time to spare. It can stay indoors for years and still be perfectly intact."
        action:
          title: "Try an old favourite"
          body: "Recall something you once did purely because you liked it: drawing, kicking a ball, singing badly. Give it ten minutes where nobody is watching. Feeling a bit flat or foolish at first is normal, so look only for a flicker."
          goal: { title: "Play at something for ten minutes", category: mind, perWeek: 2 }
      - id: middle
        from: 2.5
        label: "Playful once warmed up"
        meaning: "Your light-hearted side appears when the setting is right."
        motifs: [birds, balloon]
        insight:
          title: "Third day of the holiday"
          body: "There is a sillier, looser you who turns up with certain people or once you have been away long enough. You are always pleased to meet again. It may seem that the beach is responsible, but the real ingredients are probably simpler: no hurry, and nobody judging."
        action:
          title: "Smuggle some into a weekday"
          body: "Add something needless to an ordinary evening. Eat on the floor like a picnic, dance while the pasta cooks, or ring the friend who makes you ridiculous. Keep it short and unplanned enough that it can’t become another task."
          goal: { title: "Do something silly on a weekday", category: mind, perWeek: 2 }
      - id: high
        from: 3.75
        label: "Delight comes easily"
        meaning: "You often feel safe, loved and ready to enjoy things."
        motifs: [wildflowers, birds]
        insight:
          title: "You still stop for a good puddle"
          body: "A dog in a coat or the first warm evening can make your day, and you let it show. Being able to play suggests that, much of the time, you feel safe and among friends. It also refills you for the parts of life that are no fun at all."
        action:
          title: "Take a serious person with you"
          body: "Invite someone who has been all work lately to join you in something small and pointless, like skimming stones or a round of cards. Don’t tell them to cheer up. Just enjoy it yourself and leave them room to catch it."
          goal: { title: "Invite someone to play", category: social, perWeek: 1 }
  - key: healthy-adult
    name: "The steady adult"
    group: "Healthy sides"
    description: "How often you can notice your feelings, look after them and still choose what to do."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Steady side still growing"
        meaning: "Strong moods often decide things before your calmer side has a say."
        motifs: [stepping-stones, tree]
        insight:
          title: "Whoever shouts loudest drives"
          body: "When a mood arrives, it can feel like the whole of you, and only later do you wonder what that was about. Yet you may be perfectly wise when a friend is in the same state. So the steady side exists, and has had more practice on other people."
        action:
          title: "Say ‘part of me’"
          body: "Change ‘I’m furious’ or ‘I can’t face it’ to ‘Part of me is furious’ or ‘Part of me can’t face it.’ Then ask what a kind, sensible person would do in the next ten minutes. The one who is asking is the side you are strengthening."
          goal: { title: "Ask what my steady side would do", category: growth, perWeek: 4 }
      - id: middle
        from: 2.75
        label: "Steady until stretched"
        meaning: "Your calmer side is often in charge, though it can be crowded out."
        motifs: [boat, cairn]
        insight:
          title: "Wise until about nine at night"
          body: "Rested and fed, you handle things in a way you are proud of. Tired, rushed or back at the family table, you can lose twenty years in a moment. Everyone gets knocked off balance. The part that improves with practice is how soon you notice and come back."
        action:
          title: "Plan for the wobble"
          body: "Look at the week ahead and spot the situation most likely to unseat you. Decide now how you will look after yourself in it: eating beforehand, stepping outside halfway, having someone to ring after. Your steady side can leave instructions even when it can’t attend."
          goal: { title: "Plan for the week’s hardest moment", category: growth, perWeek: 1 }
      - id: high
        from: 3.75
        label: "A steady hand inside"
        meaning: "You can usually hear your feelings out and then act as you think best."
        motifs: [tree, lighthouse]
        insight:
          title: "Every side gets a hearing"
          body: "You get hurt, cross and tempted like anyone, but there is usually someone in you who lets each of those speak and then makes the decision. People sense it and bring you their crises. Being the grown-up in every room can become a little lonely."
        action:
          title: "Hear from the quietest member"
          body: "Take a short walk and ask which side of you has had least attention lately: the tired one, the sad one, the one who wants some fun. Do one thing on its behalf before the week is out, even if that means letting someone else be sensible."
          goal: { title: "Tend to a side I have neglected", category: growth, perWeek: 1 }

items:
  - { scale: contented, text: "I get happily absorbed in something just for the fun of it." }
  - { scale: demanding, text: "Sitting down to rest makes me feel I should be doing something useful." }
  - { scale: vulnerable, text: "A small sign of coolness from someone leaves me feeling abandoned." }
  - { scale: undisciplined, text: "I drop a task as soon as it stops being interesting." }
  - { scale: compliant, text: "I hear myself saying yes while everything in me wants to refuse." }
  - { scale: angry, text: "I rehearse angry speeches in my head." }
  - { scale: healthy-adult, text: "I can be upset and still choose a sensible next step." }
  - { scale: self-soothing, text: "I scroll, snack or shop to make a feeling go away." }
  - { scale: impulsive, text: "When I want something, I go for it and deal with the cost later." }
  - { scale: detached, text: "When a conversation gets emotional, I go blank." }
  - { scale: self-aggrandising, text: "I steer conversations towards things that make me look impressive." }
  - { scale: punitive, text: "When something bad happens to me, a voice inside says it serves me right." }
  - { scale: enraged, text: "Once I start shouting, it is very hard to stop." }
  - { scale: attacking, text: "When I feel threatened, I aim for the other person’s sore spot." }
  - { scale: healthy-adult, text: "When I need something, I find a reasonable way to get it." }
  - { scale: undisciplined, text: "I leave dull chores until they turn into real problems." }
  - { scale: detached, text: "I go through the day on autopilot, feeling very little." }
  - { scale: contented, text: "I feel safe enough with people to be silly." }
  - { scale: angry, text: "Something in me wants to yell, ‘What about me?’" }
  - { scale: demanding, text: "As soon as I achieve something, I raise the bar." }
  - { scale: impulsive, text: "I send messages in the heat of the moment that I later wish I could unsend." }
  - { scale: vulnerable, text: "I feel small and lost, however capable I look." }
  - { scale: self-aggrandising, text: "In a new group, I look for ways in which I am ahead of the others." }
  - { scale: compliant, text: "I adjust my opinions to match whoever I am with." }
  - { scale: enraged, text: "I get so furious that doors get slammed or things get broken." }
  - { scale: self-soothing, text: "I keep something playing so that I can avoid being alone with my thoughts." }
  - { scale: attacking, text: "I make people a little afraid of me so that they back off." }
  - { scale: punitive, text: "I feel ashamed of myself just for needing something." }
  - { scale: impulsive, text: "I ditch my plans the moment something more tempting comes up." }
  - { scale: contented, text: "Small things delight me." }
  - { scale: compliant, text: "I apologise just to get back into someone’s good books." }
  - { scale: angry, text: "Being overlooked leaves me fuming for hours." }
  - { scale: self-soothing, text: "I pack my days full so that feelings have no room to catch up." }
  - { scale: healthy-adult, text: "When I overreact, I can step back and work out what set me off." }
  - { scale: vulnerable, text: "I long for someone to come and tell me that I am safe." }
  - { scale: undisciplined, text: "If something is hard on the first try, I give it up." }
  - { scale: attacking, text: "If someone embarrasses me, I make sure they regret it." }
  - { scale: demanding, text: "I keep polishing work that other people would call finished." }
  - { scale: detached, text: "When someone tries to get close, I feel the shutters come down." }
  - { scale: enraged, text: "My temper goes from nothing to full force in seconds." }
  - { scale: punitive, text: "A minor slip makes me feel like a thoroughly bad person." }
  - { scale: self-aggrandising, text: "Being treated as ordinary feels like an insult." }
  - { scale: compliant, text: "I watch people’s faces to work out who I need to be." }
  - { scale: undisciplined, text: "I keep to a routine even after the novelty has worn off.", reverse: true }
  - { scale: angry, text: "I feel bitter about how little I get back from people." }
  - { scale: self-soothing, text: "After an upset, I lose hours in games, shows or daydreams." }
  - { scale: enraged, text: "After an outburst, I am shocked at how far I went." }
  - { scale: vulnerable, text: "I feel like the one nobody would choose." }
  - { scale: self-aggrandising, text: "When someone else is praised, I feel a need to outdo them." }
  - { scale: detached, text: "I talk about painful things as if they had happened to a stranger." }
  - { scale: attacking, text: "I cut people down before they get the chance to do it to me." }
  - { scale: impulsive, text: "An urge feels so pressing that I act on it there and then." }
  - { scale: punitive, text: "When people are kind to me, I think they would stop if they really knew me." }
  - { scale: demanding, text: "I push on through tiredness because stopping feels like failing." }
  - { scale: healthy-adult, text: "In a demanding week, I still take proper care of myself." }
  - { scale: contented, text: "I have a warm, settled sense that I am wanted as I am." }

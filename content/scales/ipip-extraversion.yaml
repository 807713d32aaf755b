scales:
  - key: E
    name: "Extraversion"
    description: "How much you seek out company, activity and excitement, and how readily your high spirits show. The published scale has the same name."
    direction: neutral
    parts: [E1, E2, E3, E4, E5, E6]
    bands:
      - id: very-low
        fromPercentile: 0
        label: "Very quiet and private"
        meaning: "You want far less company, bustle and attention than most people do."
        motifs: [heron, cabin]
        insight:
          title: "A cancelled plan feels like a present"
          body: "What others call a quiet life is, for you, a full one. You need little outside entertainment and can go days without missing the chatter. The catch is that friendships run partly on contact, and people you think of often and fondly may have no way of knowing it."
        action:
          title: "Keep in touch the quiet way"
          body: "When someone crosses your mind, send them the thing that brought them there: a photograph, a link, one line. Add ‘No need to reply’ if you like. It takes a minute, commits you to no outing and keeps a good thread from wearing through."
          goal: { title: "Send a ‘thought of you’ message", category: social, perWeek: 2 }
      - id: low
        fromPercentile: 10
        label: "On the quiet side"
        meaning: "You prefer calmer settings and smaller groups than most people do."
        motifs: [jetty, heron]
        insight:
          title: "Better in the kitchen than at the party"
          body: "Your best moment at a big event is often the twenty minutes spent with one person, away from the music. You can do lively when it is required, and pay for it the next day. People tend to discover you gradually, and to be pleased with what they find."
        action:
          title: "Be the one who suggests it"
          body: "Whoever makes the invitation gets to choose the setting. Get in first with something that suits you, like breakfast for two or a walk by the water. You will see the people you like without having to shout over anything."
          goal: { title: "Suggest a meet-up that suits me", category: social, perWeek: 1 }
      - id: middle
        fromPercentile: 30
        label: "Outgoing in good measure"
        meaning: "You enjoy company and activity about as much as most people, with quiet in between."
        motifs: [bridge, boat]
        insight:
          title: "Two nights out is lovely, four is a job"
          body: "You can lead the conversation or sit back from it, and neither feels like acting. What matters is the dose. Because you enjoy most invitations, you may only discover that you have accepted too many on the evening when you resent a person you really like."
        action:
          title: "Find your number"
          body: "Look back at a recent week that felt just right and count its social occasions. Use that as your guide when you look over the next one. If you are under, make a call. If you are over, move something while it is still polite to."
          goal: { title: "Check next week’s social load", category: mind, perWeek: 1 }
      - id: high
        fromPercentile: 70
        label: "Outgoing and lively"
        meaning: "You are more sociable, active and forthcoming than most people."
        motifs: [campfire, birds]
        insight:
          title: "Things tend to start with you"
          body: "The group chat wakes up when you post, and lunch happens because you stood up and said so. It comes so naturally that you may not see it as a contribution. Now and then you might wonder why nobody else does the asking, when they have simply never had to."
        action:
          title: "Hand someone else the choice"
          body: "Ask a quieter friend to decide what the two of you do next, and go along with it at their pace. Give them a day or two to answer. You will see a side of them that seldom comes out on your home ground."
          goal: { title: "Follow a quieter person’s lead", category: social, perWeek: 1 }
      - id: very-high
        fromPercentile: 90
        label: "Very outgoing"
        meaning: "You seek out people, action and fun far more than most, and bring plenty of your own."
        motifs: [waterfall, campfire]
        insight:
          title: "The room changes when you walk in"
          body: "You talk to the driver, know the people at the next table and come home with a new plan. Others draw on that energy and come to expect it. So on the rare day that you feel flat, you may find yourself performing, because ‘What’s wrong?’ arrives within a minute of your going quiet."
        action:
          title: "Keep an appointment with yourself"
          body: "Take a quarter of an hour with no people, phone or headphones, walking if sitting is unbearable. The first five minutes may itch. After that, you will start to hear whichever thoughts have been waiting for a gap in the conversation."
          goal: { title: "Fifteen minutes in my own company", category: mind, perWeek: 2 }

  - key: E1
    name: "Warming to people"
    description: "How quickly you feel at ease with people and let them close. Published as Friendliness."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Takes time to warm up"
        meaning: "You keep more distance at first than most people, and let others in gradually."
        motifs: [heron, stepping-stones]
        insight:
          title: "‘I thought you didn’t like me at first’"
          body: "You may have heard this from someone who is now a close friend. You do not show warmth before you feel it, and feeling it takes a number of meetings. In the meantime people have little to go on, and the unsure ones tend to assume the worst."
        action:
          title: "Let repetition do the work"
          body: "Go to the same place at the same time each week, whether that is a class, a café or a corner of the canteen. Greet one regular, by name if you know it. Nothing more is needed. Familiarity builds at your speed, with no small talk to sustain."
          goal: { title: "Greet a familiar face", category: social, perWeek: 2 }
      - id: middle
        fromPercentile: 30
        label: "Meets warmth with warmth"
        meaning: "You make friends about as readily as most people, especially when they come halfway."
        motifs: [bridge, swans]
        insight:
          title: "Two people, each waiting for a sign"
          body: "With a friendly person you are friendly at once, and with a reserved one you hold back politely. It works well, except when the other person is doing the same. There may be somebody you have been pleasantly nodding to for a year who would make a very good friend."
        action:
          title: "Go one step past polite"
          body: "Think of an acquaintance you always enjoy running into, and make a slightly bigger move than usual. Ask about the thing they mentioned last time, or say that you should get a coffee and name a day. One of you has to be first."
          goal: { title: "Make the first friendly move", category: social, perWeek: 1 }
      - id: high
        fromPercentile: 70
        label: "Makes friends quickly"
        meaning: "You feel comfortable with people sooner than most, and they can tell."
        motifs: [campfire, bridge]
        insight:
          title: "Strangers tell you things"
          body: "Twenty minutes on a train and you know about the divorce. You expect to like people, they sense it, and so they become likeable. One result is that rather more people feel close to you than you have evenings for, and your oldest friends may be queuing with the newest."
        action:
          title: "Save a seat for the inner circle"
          body: "Name the handful of people you would ring in the middle of the night, and work out who among them you have gone longest without. Give that person an unhurried call or visit this week, with nobody else invited along."
          goal: { title: "Give an old friend unhurried time", category: love, perWeek: 1 }

  - key: E2
    name: "Love of company"
    description: "How much you enjoy groups, parties and crowds. Published as Gregariousness."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Happier away from crowds"
        meaning: "You like large gatherings less than most people, and value time alone more."
        motifs: [cabin, heron]
        insight:
          title: "You like people, a few at a time"
          body: "Somewhere around the sixth guest, a conversation turns into a noise. You start to notice the exits, the host’s bookshelves, the dog. This says little about how much you care for anyone there, though a run of declined invitations can be read that way."
        action:
          title: "Decline the crowd, keep the person"
          body: "When you turn down a big occasion, put a smaller offer in the same message: ‘Parties aren’t my thing, but can I take you to lunch next week?’ They hear that they matter, and you get the version of them you enjoy."
          goal: { title: "Arrange some one-to-one time", category: social, perWeek: 1 }
      - id: middle
        fromPercentile: 30
        label: "Enjoys a modest crowd"
        meaning: "You enjoy groups about as much as most people, and are glad of some space afterwards."
        motifs: [campfire, jetty]
        insight:
          title: "Reluctant at six, glad by nine"
          body: "As the hour approaches, the sofa makes a strong case. Then you go, find a few people you know and come home saying that you should do it more often. Your mood while getting ready mostly reflects the day behind you, and tells you little about the evening ahead."
        action:
          title: "Ask the you who came home"
          body: "After a get-together, give it a quick mark out of ten in your calendar. When you are next wavering at the door, look up what similar occasions scored. You will soon know which kinds repay the effort and which you can skip with a clear conscience."
          goal: { title: "Rate a get-together afterwards", category: social, perWeek: 1 }
      - id: high
        fromPercentile: 70
        label: "The more the merrier"
        meaning: "You enjoy groups and busy places more than most people, and seldom wish to be alone."
        motifs: [birds, campfire]
        insight:
          title: "Dinner for two becomes a table for eight"
          body: "You think of someone else who would enjoy it, and then it seems rude to leave out their flatmate. Plenty of friendships exist because you did this. Occasionally, though, the person who first suggested dinner had something to tell you, and takes it home again unsaid."
        action:
          title: "Check before you add chairs"
          body: "When someone proposes meeting up, ask ‘Just us, or shall I round people up?’ and make both sound equally welcome. If they choose just you, find somewhere you are unlikely to know anyone, and give the talk time to get past the news."
          goal: { title: "Keep one plan to just the two of us", category: love, perWeek: 1 }

  - key: E3
    name: "Taking the lead"
    description: "How readily you take charge and try to steer what a group does. Published as Assertiveness."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Lets others steer"
        meaning: "You take charge less often than most people, and are content in the background."
        motifs: [reeds, heron]
        insight:
          title: "You knew it was the wrong turning"
          body: "From the back seat you often have the best view, and no wish to grab the wheel. Groups need people who can follow well. But they tend to mistake the first confident voice for the best-informed one, so what you have noticed may never reach the decision."
        action:
          title: "Steer with a question"
          body: "You can change a group’s course without taking it over. Go into one discussion with a question prepared, such as ‘Have we thought about doing it this way?’, and ask it in the first ten minutes, before opinions have set."
          goal: { title: "Speak early in one discussion", category: career, perWeek: 2 }
      - id: middle
        fromPercentile: 30
        label: "Leads when it is needed"
        meaning: "You take charge about as often as most people, usually when you know the ground or nobody else will."
        motifs: [path, bridge]
        insight:
          title: "In charge by default"
          body: "You wait to see whether anyone else will step up, and when the silence has gone on long enough, you do. People tend to trust a leader who did not grab the job. The drawback is that you end up running whatever nobody wanted, and seldom the thing you would have chosen."
        action:
          title: "Put your hand up for a good one"
          body: "Look at what is coming up at work, at home or among friends, and find a piece you would really enjoy being in charge of. Claim it before there is a silence to fill. It also gives you a fine reason to leave the next chore to someone else."
          goal: { title: "Offer to lead something I like", category: career, perWeek: 1 }
      - id: high
        fromPercentile: 70
        label: "Takes the reins"
        meaning: "You step forward to direct things more readily than most people."
        motifs: [path, lighthouse]
        insight:
          title: "Six people on a pavement, and you choose"
          body: "Watching a group fail to pick a restaurant is more than you can bear, so you pick. Mostly everyone is relieved. Your suggestions come out sounding like decisions, however, and a person who would have needed a moment to object may just fall in behind."
        action:
          title: "Give your view last"
          body: "In one discussion, use your authority to get everybody else’s opinion on the table before your own. Start with whoever has said least. You can still make the call at the end, and you will make it knowing what the others know."
          goal: { title: "Hear everyone before I weigh in", category: career, perWeek: 2 }

  - key: E4
    name: "Pace of life"
    description: "How busy and fast-moving you tend to keep your days. Published as Activity Level."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Likes an unhurried day"
        meaning: "You keep a gentler pace than most people, with more space between things."
        motifs: [jetty, swans]
        insight:
          title: "One thing is plenty for a Saturday"
          body: "You can make a coffee last an hour and feel that the hour was well used. Busier people go on retreats to learn this. Asked what you did at the weekend, you may feel oddly short of an answer, as though time only counted when it could be listed."
        action:
          title: "Take the slow way on foot"
          body: "A gentle pace can drift into a whole day in one chair. Turn an errand into a stroll, with no step count and no hurry, and stop for whatever is interesting. Your body gets its outing and the day still feels like yours."
          goal: { title: "Go for an unhurried stroll", category: body, perWeek: 3 }
      - id: middle
        fromPercentile: 30
        label: "Busy in spells"
        meaning: "Your days are about as full as most people’s, with bursts of activity and lulls."
        motifs: [windmill, jetty]
        insight:
          title: "A whirlwind, then a sofa"
          body: "Some mornings you get through nine things before eleven, and some afternoons you can barely answer a message. It is tempting to see the first as the real you and the second as a lapse. More likely they are one rhythm, and the lull is what pays for the burst."
        action:
          title: "Match the job to the tide"
          body: "Work out when your brisk hours usually fall, and put the errands and awkward calls there. Save folding, filing and pottering for the slack ones. The same list takes less out of you when you stop rowing against your own current."
          goal: { title: "Use my brisk hour for a hard job", category: career, perWeek: 3 }
      - id: high
        fromPercentile: 70
        label: "Rarely sits still"
        meaning: "You fit more into your days than most people, spare time included."
        motifs: [windmill, waterfall]
        insight:
          title: "You empty the dishwasher while the kettle boils"
          body: "A gap in the day looks to you like room for something, and you get through an amount that tires people just to hear about. Being in motion feels good. It also hides tiredness well, so you may only find out how spent you were on the second day of a holiday."
        action:
          title: "Let one thing take its time"
          body: "Have a meal or a drink sitting down, with nothing else on the go. When you think of a job, as you will, let it wait until the cup is empty. Use the stillness to check how tired or hungry you actually are."
          goal: { title: "Sit down for a whole cup or meal", category: body, perWeek: 4 }

  - key: E5
    name: "Appetite for thrills"
    description: "How much you want excitement, noise and a taste of risk. Published as Excitement-Seeking."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Prefers calm to thrills"
        meaning: "You need less excitement than most people, and find too much of it unpleasant."
        motifs: [jetty, cabin]
        insight:
          title: "Happy to hold the coats"
          body: "The roller coaster and the packed, thumping bar offer you nothing that you were missing. It takes less to give you a full experience, so a good meal or a change in the weather can do it. Friends who urge you to live a little may not see that you already are."
        action:
          title: "Plan your own kind of highlight"
          body: "Quiet pleasures rarely get booked, so they lose out to louder ones. Put one in the diary as a proper event: an early swim, a matinee, the garden centre on a weekday. Invite a thrill-loving friend if you like, and show them how it is done."
          goal: { title: "Book a quiet pleasure", category: mind, perWeek: 1 }
      - id: middle
        fromPercentile: 30
        label: "Likes a thrill with a handrail"
        meaning: "You enjoy excitement about as much as most people, provided that the risk stays small."
        motifs: [boat, bridge]
        insight:
          title: "You are glad when someone talks you into it"
          body: "The cold sea, the karaoke, the zip wire: you would not have suggested it, and you were grinning for hours. You like a jolt without needing one. That means nothing prompts you when life has gone a bit flat, and months can pass between one story and the next."
        action:
          title: "Be your own bad influence"
          body: "Find something safe that gives you a small flutter when you imagine it, like a climbing taster or a gig by a band you have never heard. Say yes before you have finished thinking of reasons. A flutter is the right size, and dread is too big."
          goal: { title: "Do something safe but exciting", category: growth, perWeek: 1 }
      - id: high
        fromPercentile: 70
        label: "Drawn to a thrill"
        meaning: "You want more excitement and intensity than most people do."
        motifs: [waterfall, balloon]
        insight:
          title: "A smooth week makes you itch"
          body: "You feel most awake when things are fast, loud or slightly uncertain, and you have the stories to show for it. The appetite does not go away when there is nothing good to feed it. That is when it may turn up in your driving, your spending or a needless argument."
        action:
          title: "Feed it somewhere with a safety mat"
          body: "Give yourself a regular dose of intensity in a place built for it: a hard match, a climbing wall, an open-mic night. Choose something where more skill brings more excitement, so that you can keep raising the challenge without raising the danger."
          goal: { title: "Get a thrill from a skill", category: body, perWeek: 1 }

  - key: E6
    name: "High spirits"
    description: "How often you feel and show joy, fun and laughter. Published as Cheerfulness. A lower score need not mean that you are sad."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "More earnest than bubbly"
        meaning: "Bursts of high spirits come to you less often than to most people, or show less."
        motifs: [lantern, heron]
        insight:
          title: "‘Not bad’ can be high praise"
          body: "When something good happens, you may feel a quiet click of satisfaction where another person would whoop. Opening presents in front of people can be a trial. You are restful company for anyone who is tired of being jollied along, though those who try to please you may wonder if they have."
        action:
          title: "Say it, since it may not show"
          body: "When you notice that you are enjoying something, even mildly, put it into words for whoever is there: ‘I’m glad we did this.’ No sparkle is required. It tells them what your face may have left out, and it helps you to register the moment too."
          goal: { title: "Say when I am enjoying something", category: love, perWeek: 3 }
      - id: middle
        fromPercentile: 30
        label: "Brightens with the occasion"
        meaning: "You feel and show good cheer about as often as most people."
        motifs: [wildflowers, campfire]
        insight:
          title: "Your laughter needs a match put to it"
          body: "There is probably one friend with whom you become ridiculous, and one programme that gets you every time. The fun is all there, waiting for a cue. In a dutiful month the cues are the first thing to be dropped, and you can mistake their absence for having become a serious person."
        action:
          title: "Go back to what last set you off"
          body: "Recall the last time you laughed until it hurt. Who was there, and what were you doing? Arrange as close a repeat as you can manage this week, even if it is only a ten-minute call with the guilty party."
          goal: { title: "Make time for a proper laugh", category: social, perWeek: 2 }
      - id: high
        fromPercentile: 70
        label: "Full of good cheer"
        meaning: "Joy and laughter come to you more easily than to most people, and others can see it."
        motifs: [wildflowers, birds]
        insight:
          title: "You get a lot out of a Tuesday"
          body: "A dog in a coat or a good song in the supermarket can make your morning, and your delight is catching. You find the bright side so quickly that you sometimes reach it ahead of a friend who is still describing the dark one, and they feel left behind."
        action:
          title: "Pass the delight along"
          body: "The next time something small makes you happy, think who else it would tickle and send it their way. If they reply that they are having a hard day, drop the fun and ask about it. Being able to do both is what makes cheerfulness a comfort."
          goal: { title: "Share a small delight", category: social, perWeek: 3 }

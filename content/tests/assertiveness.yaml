id: assertiveness
version: 1
revision: 1
title: "Assertiveness"
area: social
access: premium
icon: megaphone
minutes: 6
scoring: mean
lead: total
purpose: "How freely you object, ask, speak first and give praise, and the manner you bring to other people."
audience: "Any adult."
instructions: "Think of everyday dealings with friends, family, colleagues and strangers. Answer for what you usually do, even where you would like to do something else."
prompt: "How much is this like you?"
answers:
  scale: likert5
  labels: ["Not at all like me", "Not much like me", "Somewhat like me", "Mostly like me", "Very much like me"]

evidence:
  level: research-based
  model: "Assertion and social style · Arrindell, 1999; Markey, 2009"
  measures: "Four kinds of assertive behaviour, which together make your total, and eight styles that blend taking the lead with warmth in different amounts."
  origin: "We wrote these questions ourselves, following research on the Scale for Interpersonal Behaviour and on a map of social styles called the interpersonal circumplex."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions. With four questions for each scale, small differences between scores mean little."
  sample: "None. Your scores are not compared with other people’s."
  limits:
    - "How direct it is polite to be varies a great deal between cultures, families and workplaces."
    - "Neighbouring styles overlap, and most people use different ones in different company."
    - "Speaking up is not equally safe for everyone. The suggestions are not meant for use with someone who frightens you."
  sources:
    - citation: "Arrindell, van der Ende, Sanderman, Oosterhof, Stewart & Lingsma (1999). Normative studies with the Scale for Interpersonal Behaviour (SIB): I. Nonpsychiatric social skills trainees. Personality and Individual Differences, 27, 417–431."
      url: "https://doi.org/10.1016/S0191-8869(98)00252-9"
    - citation: "Markey & Markey (2009). A brief assessment of the interpersonal circumplex: the IPIP-IPC. Assessment, 16, 352–361."
      url: "https://doi.org/10.1177/1073191109340382"

scales:
  - key: total
    name: "Assertiveness"
    description: "How freely you say what you think, want, lack and appreciate."
    direction: higher-better
    parts: [objecting, admitting-limits, initiating, praise]
    bands:
      - id: low
        from: 1
        label: "Leaves a lot unsaid"
        meaning: "You often hold back what you think or need."
        motifs: [lantern, stepping-stones]
        insight:
          title: "Fluent on the way home"
          body: "The right words tend to reach you about an hour after they were needed. In the moment, the awkwardness of speaking looks huge and the cost of silence looks small. But the awkwardness would have lasted seconds, while the thing you agreed to can go on for months."
        action:
          title: "Start on the bottom rung"
          body: "Think of five things you would like to be able to say, and rank them by how much they make you squirm. Do only the easiest, perhaps asking for a different table, and repeat it until it is dull. Feeling nervous while you do it still counts."
          goal: { title: "Speak up about one easy thing", category: social, perWeek: 3 }
      - id: middle
        from: 2.7
        label: "Speaks up when at ease"
        meaning: "You assert yourself in some situations and go quiet in others."
        motifs: [bridge, reeds]
        insight:
          title: "Braver on someone else’s behalf"
          body: "You might take on a whole hospital department for a relative and then eat the wrong order without a murmur. Assertiveness is several separate skills, and few people have them all in every setting. Your quiet spots probably have more to do with permission than with ability."
        action:
          title: "Be your own client"
          body: "When you are hesitating, imagine that a friend is in your position and has asked you to handle it. What would you say for them, and in what tone? Use those same words for yourself, without adding an apology at the front."
          goal: { title: "Speak for myself as for a friend", category: social, perWeek: 2 }
      - id: high
        from: 3.7
        label: "Speaks up freely"
        meaning: "You can usually say what you think and need, directly."
        motifs: [lighthouse, birds]
        insight:
          title: "Nobody needs a codebook"
          body: "If you want something you ask, and if you can’t do it you say so. That saves everyone a lot of guessing. It is natural to assume that others would do the same, so their hints, sighs and polite maybes can go straight past you."
        action:
          title: "Lend out your voice"
          body: "When someone gets talked over or starts a sentence and abandons it, make the opening for them: ‘I’d like to hear the rest of that.’ Then keep the space clear. With a very shy person, ask afterwards and in private."
          goal: { title: "Make room for a quieter voice", category: social, perWeek: 2 }
  - key: objecting
    name: "Saying no and objecting"
    description: "How readily you refuse a request or say that something bothers you."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Swallows objections"
        meaning: "You tend to put up with things sooner than refuse or complain."
        motifs: [reeds, jetty]
        insight:
          title: "‘Lovely, thanks’"
          body: "You have probably praised a haircut that you went home and hid under a hat. Objecting feels like starting a fight, so you absorb the cost yourself. Most people, though, would prefer a small correction now to discovering much later that you had minded all along."
        action:
          title: "Learn one refusal by heart"
          body: "Rehearse ‘Thanks for asking, but I can’t this time’ until it comes out by itself. Try it first on something easy, like a shop’s loyalty scheme or an optional extra. Then stop talking, since every reason you add gives them something to solve."
          goal: { title: "Say one small, polite no", category: social, perWeek: 2 }
      - id: middle
        from: 2.5
        label: "Objects with cushioning"
        meaning: "You can say no or complain, though you often soften or delay it."
        motifs: [stepping-stones, cairn]
        insight:
          title: "So gentle that they missed it"
          body: "‘Sorry, it’s probably just me, and it’s honestly no big deal.’ You do raise things, but sometimes in so much wrapping that the other person takes you at your word. You leave feeling ignored, while they leave believing that it was honestly no big deal."
        action:
          title: "One fact, one request"
          body: "Cut your next objection down to two sentences: ‘The music carries into my room. Could you turn it down after ten?’ Let a friendly face and voice supply the softness, so that the words are free to be clear."
          goal: { title: "Make a request without a sorry", category: social, perWeek: 2 }
      - id: high
        from: 3.75
        label: "Draws a clear line"
        meaning: "You readily refuse what you don’t want and say when something is wrong."
        motifs: [cairn, lighthouse]
        insight:
          title: "No backlog of grudges"
          body: "The cold soup goes back and the unreasonable favour gets declined, so you seldom lie awake resenting anyone. For you the matter is over once it is said. Someone less used to directness may still be wondering, days later, whether you are angry with them."
        action:
          title: "Sound the all-clear"
          body: "After you have refused or corrected somebody, make a point of being ordinary and friendly with them the same day. Ask about their weekend or send the usual silly link. It shows them that your no applied to one thing only."
          goal: { title: "Follow a no with something warm", category: social, perWeek: 1 }
  - key: admitting-limits
    name: "Admitting limits"
    description: "How readily you say that you don’t know, were wrong or need help."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Finds ‘I don’t know’ hard"
        meaning: "You find it hard to let people see what you don’t know or can’t do."
        motifs: [cabin, heron]
        insight:
          title: "Nod now, look it up later"
          body: "You let the unfamiliar word go by, and ten minutes on it is far too late to ask. Keeping up appearances means a lot of secret homework. It also stops you finding out how little people mind, and how many of them were lost at the same point."
        action:
          title: "Ask within ten seconds"
          body: "The next time you don’t follow, say ‘Can you give me an example?’ straight away, before the question has time to grow embarrassing. It comes across as interest, which it is. Glance round to see who else looks relieved."
          goal: { title: "Ask as soon as I don’t follow", category: growth, perWeek: 2 }
      - id: middle
        from: 2.75
        label: "Admits some limits"
        meaning: "You admit limits fairly easily, except where you feel you should know better."
        motifs: [boat, bridge]
        insight:
          title: "Hardest on home ground"
          body: "You will cheerfully confess to knowing nothing about cars or opera. In your own field, or in front of someone you want to impress, the same admission sticks in the throat. Yet a person who sometimes says ‘I’m not sure’ is easier to believe when they say that they are."
        action:
          title: "‘I don’t know, and I’ll find out’"
          body: "Use that sentence once this week on a subject you are supposed to be good at. Then come back with the answer when you said you would. People tend to remember the following up long after they have forgotten the gap."
          goal: { title: "Say ‘I don’t know’ and follow up", category: career, perWeek: 1 }
      - id: high
        from: 4
        label: "Easy with not knowing"
        meaning: "You can admit ignorance, mistakes and the need for help without much fuss."
        motifs: [tree, wildflowers]
        insight:
          title: "You ask the room’s question"
          body: "When you say, ‘Sorry, what does that stand for?’ at least one other person silently thanks you. With little to hide, you learn quickly and your mistakes get caught early. A stranger who hears only your disclaimers might not realise how much you do know."
        action:
          title: "State the sure part too"
          body: "When you flag a limit, put what you are confident of right beside it: ‘I haven’t used that system, but I’ve run three like it.’ Being accurate about yourself includes the strengths, and it helps people judge what to trust you with."
          goal: { title: "Tell someone what I am good at", category: career, perWeek: 1 }
  - key: initiating
    name: "Speaking first"
    description: "How readily you start a conversation, offer a view or ask for what you want."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Waits to be invited"
        meaning: "You seldom put yourself or your wishes forward unprompted."
        motifs: [jetty, heron]
        insight:
          title: "Someone else says your idea"
          body: "You were waiting for a gap and polishing the wording, and then there it was in another voice, getting nods. You may hope that good work or a quiet wish will be noticed. People are mostly too busy to notice, and go by who spoke."
        action:
          title: "Get your voice in early"
          body: "In the first five minutes of a meeting or gathering, say anything at all: a greeting, a question, an agreement. The longer you have been silent, the better it seems your first remark must be. An early, ordinary one removes that pressure."
          goal: { title: "Speak in the first five minutes", category: social, perWeek: 2 }
      - id: middle
        from: 2.5
        label: "Goes first when fairly sure"
        meaning: "You take the initiative when you expect it to be welcome."
        motifs: [path, stepping-stones]
        insight:
          title: "You ask when you know the answer"
          body: "You will suggest the plan or make the request, provided the odds look good. As a result you rarely get turned down, which feels like success. It may also mean that you have been refusing some things on other people’s behalf, without their ever hearing of them."
        action:
          title: "Make a fifty-fifty request"
          body: "Ask for something reasonable that could well be refused: a better slot, a discount, a coffee with someone you admire. Count the asking as the achievement. If it is a no, say ‘Worth a try’ and see how long the sting really lasts."
          goal: { title: "Ask for something that may get a no", category: growth, perWeek: 1 }
      - id: high
        from: 3.75
        label: "Makes the first move"
        meaning: "You readily open conversations and put your views and wishes forward."
        motifs: [boat, balloon]
        insight:
          title: "Silences don’t last long near you"
          body: "When someone asks, ‘Any thoughts?’ you generally have one, and things get moving because of it. Since the first remark tends to set the course, people who needed a few more seconds may end up responding to your idea and never mention their own."
        action:
          title: "Go third"
          body: "Once in a while, decide to let two people speak before you do, however long the pause. Count slowly if it helps. Your point will still be there, and you may hear something that would otherwise have stayed in somebody’s head."
          goal: { title: "Let two people speak before me", category: social, perWeek: 2 }
  - key: praise
    name: "Giving and taking praise"
    description: "How easily you voice appreciation and accept it from others."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Shy around praise"
        meaning: "Compliments feel awkward to you, whether coming or going."
        motifs: [heron, lantern]
        insight:
          title: "‘What, this old thing?’"
          body: "A compliment lands and you bat it away like a wasp. Your own admiring thoughts may stay unspoken too, for fear of gushing. It feels like modesty, but the giver can be left feeling corrected, and the people you think most highly of may have no idea."
        action:
          title: "Two words and a full stop"
          body: "When somebody next says something nice, reply ‘Thank you’ and breathe out. You don’t have to agree with them or explain the flaws. If giving praise aloud is too much for now, send it in a message, where nobody can see you blush."
          goal: { title: "Give or accept a compliment simply", category: social, perWeek: 2 }
      - id: middle
        from: 2.75
        label: "Half at ease with praise"
        meaning: "Some kinds of appreciation come easily to you, and others make you squirm."
        motifs: [reeds, wildflowers]
        insight:
          title: "Easy until it is heartfelt"
          body: "‘Nice jacket’ and ‘Great job’ pass back and forth without trouble. The squirming starts when praise gets specific and sincere, because then somebody has really been seen. Those are also the remarks that people keep for years and take out on bad days."
        action:
          title: "Add the detail"
          body: "Upgrade one routine thank-you by saying exactly what the person did and what difference it made: ‘You stayed calm when I was flapping, and it saved the afternoon.’ If you get one like that in return, let it stand without a joke."
          goal: { title: "Give one specific compliment", category: social, perWeek: 2 }
      - id: high
        from: 4
        label: "Free with appreciation"
        meaning: "You give compliments readily and can enjoy receiving them."
        motifs: [wildflowers, campfire]
        insight:
          title: "You say the nice thing out loud"
          body: "A great many admiring thoughts never leave the head they occur in. Yours tend to get delivered. Few would call that assertiveness, yet it takes the same willingness to be open, and it makes your occasional criticism far easier to hear."
        action:
          title: "Praise someone behind their back"
          body: "Send your good opinion where it can do some work. Tell the manager about the helpful assistant, or mention a colleague’s part in something to the person who decides their future. Look especially for people whose jobs get noticed only when they go wrong."
          goal: { title: "Pass praise to someone who should know", category: social, perWeek: 1 }
  - key: dominant
    name: "Taking charge"
    group: "Your manner with people"
    description: "How naturally you direct people and make decisions for a group."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "No wish to run things"
        meaning: "You seldom try to direct what other people do."
        motifs: [jetty, swans]
        insight:
          title: "The clipboard holds no charm"
          body: "You can be part of something without needing to steer it, and people rarely feel managed by you. Then comes the day when you are the one who knows the way, and you find yourself following a more confident person in the wrong direction."
        action:
          title: "Lead where you know the ground"
          body: "When a small decision falls within something you understand well, claim it: ‘I know this area, follow me.’ It lasts ten minutes and commits you to nothing further. A dithering group usually takes it as a kindness."
          goal: { title: "Take the lead on one small thing", category: social, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Leads if nobody else will"
        meaning: "You take charge when it is needed, without seeking it out."
        motifs: [path, windmill]
        insight:
          title: "‘Oh, all right, I’ll do it’"
          body: "You give the group chat two days to choose a restaurant before you crack and book one. People often trust a reluctant leader. The drawback is that you tend to inherit things late, when they are already in a muddle and you are already a little fed up."
        action:
          title: "Volunteer early or not at all"
          body: "As a shared plan gets going, ask yourself whether you will end up running it. If so, offer now and set terms that suit you. If you would prefer not to, say that clearly, so that nobody is waiting for you to crack."
          goal: { title: "Say early whether I will lead", category: social, perWeek: 1 }
      - id: high
        from: 3.75
        label: "Takes the helm"
        meaning: "You naturally organise people and decide what happens next."
        motifs: [lighthouse, boat]
        insight:
          title: "Heads turn your way"
          body: "Whether it is a flat-pack wardrobe or a missed connection, you are handing out jobs before anyone has been appointed. It is often a relief to all concerned. Over time, people can stop bringing their own ideas, and you may wonder why everything is always left to you."
        action:
          title: "Ride as a passenger"
          body: "Give one outing or task entirely to someone else, including the right to do it in a way you wouldn’t. Ask what they would like you to do, and do just that. Notice what they come up with once the space is really theirs."
          goal: { title: "Follow someone else’s plan", category: social, perWeek: 1 }
  - key: gregarious
    name: "Drawing people in"
    group: "Your manner with people"
    description: "How much lively, outgoing energy you bring to company."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Low-key in company"
        meaning: "You seldom set out to liven up or gather a group."
        motifs: [heron, cabin]
        insight:
          title: "Best in the kitchen at parties"
          body: "You are unlikely to work the room, but the one person you end up talking to may have the best conversation of their evening. Since big gatherings are where many people first meet you, some of them have only ever seen you in your least natural habitat."
        action:
          title: "Offer your own format"
          body: "When you turn down or slip away from a crowded event, follow it with an invitation of the size you like: lunch for two, a walk, a gallery. That way people learn that it was the crowd you were declining, and that they themselves are welcome."
          goal: { title: "Suggest a small get-together", category: social, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Lively in the right crowd"
        meaning: "You can be the spark in a group when the mood and people suit you."
        motifs: [campfire, reeds]
        insight:
          title: "Two sets of friends, two reports"
          body: "One circle would call you the loud one, and another would be astonished to hear it. You tend to supply whatever energy is missing, sitting back when someone else is performing and stepping up when things go flat. Both versions are really you."
        action:
          title: "Bring the other you along"
          body: "In a group where you are usually quiet, tell one story that you would normally save for your liveliest friends. Roles in a group often get fixed by accident in the first week, and it can take very little to loosen yours."
          goal: { title: "Tell a story where I am usually quiet", category: social, perWeek: 1 }
      - id: high
        from: 3.75
        label: "Gets the room going"
        meaning: "You bring people together and raise the energy around you."
        motifs: [birds, campfire]
        insight:
          title: "It starts when you arrive"
          body: "You leave a queue with two new acquaintances, and a good many friendships exist because you did the introductions. People come to rely on you for the atmosphere. That can make it oddly difficult to turn up tired or sad without being asked what is wrong."
        action:
          title: "Stay for the second half"
          body: "At your next gathering, remain with one person past the point where you would normally bounce on. Let the first lull come and go. What people say after the lull is often what they had really been wanting to talk about."
          goal: { title: "Stay longer in one conversation", category: social, perWeek: 1 }
  - key: warm
    name: "Showing warmth"
    group: "Your manner with people"
    description: "How openly you look after people and put them at ease."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Not one to fuss"
        meaning: "You seldom make a show of caring for people."
        motifs: [cairn, windmill]
        insight:
          title: "Your care wears work clothes"
          body: "You may be more likely to fix someone’s bike than to ask how they are feeling, and to assume that they know you like them since you keep turning up. Those who have known you for years probably do. Newer people have less evidence, and sometimes guess wrong."
        action:
          title: "Let your calendar be thoughtful"
          body: "When somebody mentions an interview, a scan or a move, set a reminder for that evening. Send four words: ‘How did it go?’ It requires no gushing, and it tells them unmistakably that they were on your mind."
          goal: { title: "Ask someone how it went", category: social, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Warm when not rushed"
        meaning: "You show care readily at some times and are more businesslike at others."
        motifs: [lantern, bridge]
        insight:
          title: "The card you nearly sent"
          body: "You have plenty of kind impulses, and perhaps half of them make it out into the world. The rest occur to you on the stairs or at the traffic lights and are gone by the time you are free. You may be a warmer person than anyone has been told."
        action:
          title: "Send the small version now"
          body: "When you think fondly of someone, act within a minute or two, at whatever size is possible. A one-line text today does more than the long letter that you will write when things calm down. ‘Saw this and thought of you’ is complete."
          goal: { title: "Act on a kind thought straight away", category: social, perWeek: 3 }
      - id: high
        from: 4
        label: "Puts people at ease"
        meaning: "You are openly kind and attentive to those around you."
        motifs: [campfire, swans]
        insight:
          title: "You know how everyone takes their tea"
          body: "You remember the name of the ill parent and notice who hasn’t got a chair. People relax near you and tell you things. Because the care flows so smoothly in one direction, it may not occur to them that you would sometimes like to be asked as well."
        action:
          title: "Take the offered cup"
          body: "When someone offers to carry, cook or pay, catch your ‘No, no, I’m fine’ and accept. Stay seated while they do it. Looking after people is a pleasure, as you know, and this lets somebody else have a turn."
          goal: { title: "Accept an offer of care", category: social, perWeek: 2 }
  - key: unassuming
    name: "Being unassuming"
    group: "Your manner with people"
    description: "How modest, gentle and trusting you are in your dealings."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Expects due credit"
        meaning: "You claim what is yours and don’t take everything on trust."
        motifs: [lighthouse, path]
        insight:
          title: "You read the small print"
          body: "If the idea was yours, you see no reason to pretend otherwise, and a charming manner won’t stop you checking the bill. You are hard to short-change. Among people who mean you well, the same alertness can make a friendly arrangement feel a bit like a contract."
        action:
          title: "Leave one thing uncounted"
          body: "With somebody who has earned it, do a good turn and don’t mention it, or take their word where you would usually verify. Keep the stakes low. Treat it as an experiment in how it feels to be briefly off guard."
          goal: { title: "Do a good turn without mentioning it", category: social, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Modest within reason"
        meaning: "You are easy-going about credit and trust, up to a point."
        motifs: [tree, reeds]
        insight:
          title: "You’d like it noticed without saying"
          body: "You play down your part and hope that someone will play it back up. When they do, all is well. When they simply believe you, there is a small, surprising pang. Wanting recognition and disliking fuss are both reasonable, and they do sometimes pull against each other."
        action:
          title: "Share the pleasure of it"
          body: "Mention an achievement by way of how it felt: ‘I’m so pleased, I finally got that working.’ People hear happiness, which is easy to join in with, and you are spared waiting to see if anyone spots it."
          goal: { title: "Share something I am pleased about", category: social, perWeek: 1 }
      - id: high
        from: 3.75
        label: "Gentle and without airs"
        meaning: "You are modest about yourself and inclined to think well of others."
        motifs: [wildflowers, swans]
        insight:
          title: "No angle"
          body: "You mean what you say and assume that others do too, so people drop their guard with you and often live up to your good opinion. Once in a while you meet somebody who is playing a game, and it can take you some time to realise that one is on."
        action:
          title: "Keep a friendly record"
          body: "When money, credit or a lot of your time is involved, follow the conversation with a cheerful message saying what was agreed. Honest people will find it handy. You get to stay as trusting as you like, because the note does the remembering."
          goal: { title: "Confirm an agreement in a message", category: career, perWeek: 1 }
  - key: deferring
    name: "Following others’ lead"
    group: "Your manner with people"
    description: "How readily you defer to other people’s judgement."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Slow to defer"
        meaning: "You go by your own judgement, whoever is in the room."
        motifs: [boat, lighthouse]
        insight:
          title: "A title is not an argument"
          body: "Seniority and a confident voice cut little ice with you, since you want to hear the reason. Every group needs someone who will ask for it. People who aren’t used to being questioned may hear a challenge to themselves, when you were only interested in the idea."
        action:
          title: "Say why you are asking"
          body: "Put your purpose ahead of your question: ‘I want this to work, so help me understand the second step.’ And when somebody does convince you, tell them. Your agreement carries weight, and they may not often get to hear it."
          goal: { title: "Tell someone they convinced me", category: social, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Defers on unfamiliar ground"
        meaning: "You follow others’ judgement in some settings and trust your own in others."
        motifs: [stepping-stones, path]
        insight:
          title: "Sure-sounding and right are different"
          body: "You sensibly give way to people who know more. The snag is in how you tell who they are. At the garage or in a meeting, certainty is the easiest thing to go on, and some people sound just as certain when they are guessing."
        action:
          title: "Ask how they know"
          body: "Before dropping your own view, try a curious ‘What are you going on?’ or ‘What are the other options?’ Someone with real knowledge will usually enjoy explaining. If the answer is thin, your opinion is as good as theirs."
          goal: { title: "Ask for the reason before I defer", category: growth, perWeek: 1 }
      - id: high
        from: 3.5
        label: "Happy for others to steer"
        meaning: "You usually prefer to go by someone else’s decision."
        motifs: [reeds, swans]
        insight:
          title: "A very good second-in-command"
          body: "Give you a clear plan and you will get behind it without a tussle, which is rarer and more valuable than it sounds. Leaving the choice to others also spares you being the one who chose wrongly. The price is that your own judgement gets few chances to prove itself."
        action:
          title: "Make one call unassisted"
          body: "Choose something small that you would normally run past another person, like the wording of an email or the colour of the towels, and just decide. Tell them afterwards if you like. Keep a loose tally of how these turn out."
          goal: { title: "Decide one thing without checking", category: growth, perWeek: 3 }
  - key: reserved
    name: "Keeping to yourself"
    group: "Your manner with people"
    description: "How much privacy and distance you keep around other people."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Easy to get to know"
        meaning: "You keep little distance between yourself and other people."
        motifs: [bridge, birds]
        insight:
          title: "The door is on the latch"
          body: "By the end of a train journey, your neighbour may know about your sister and your plans for the loft. That openness invites the same in return, and friendships form quickly. When someone doesn’t match it, they may like you very much and simply run at another speed."
        action:
          title: "Let a private person set the pace"
          body: "Spend some time with a reserved friend or colleague without asking anything personal. Work alongside them or talk about the thing in front of you. If they offer a detail about themselves, receive it lightly and remember it."
          goal: { title: "Share some quiet time with someone", category: social, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Opens up in stages"
        meaning: "You keep some distance at first and let people in gradually."
        motifs: [stepping-stones, cabin]
        insight:
          title: "A porch, a hall and a kitchen"
          body: "People get to know you one room at a time, and most are perfectly comfortable in the porch. It is a sound system, but it has no automatic promotions. There may be somebody you have liked and trusted for years who is still getting the small talk."
        action:
          title: "Show someone the next room"
          body: "Think of an acquaintance who has proved good company, and tell them about something you care about outside the setting you share. An odd hobby or a hope for next year will do. See whether they open a door in return."
          goal: { title: "Let an acquaintance know me better", category: social, perWeek: 1 }
      - id: high
        from: 3.75
        label: "A private person"
        meaning: "You prefer to keep your own space and reveal little."
        motifs: [heron, cabin]
        insight:
          title: "People fill in the blanks"
          body: "You can work beside someone for a year without their learning what you do at weekends, and be quite content. Given so little to go on, others make things up. The commonest wrong guess is that you disapprove of them, when you were only thinking your own thoughts."
        action:
          title: "Keep one topic on display"
          body: "Decide on a part of your life that you don’t mind being public, such as the allotment or what you are reading, and mention it now and then. People get a way to be friendly with you, and everything else stays yours."
          goal: { title: "Offer one detail about my life", category: social, perWeek: 2 }
  - key: blunt
    name: "Being matter-of-fact"
    group: "Your manner with people"
    description: "How far you put facts and results ahead of people’s feelings."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Softens hard truths"
        meaning: "You take great care over how your words will feel."
        motifs: [swans, reeds]
        insight:
          title: "Four drafts of a two-line message"
          body: "You hear how a sentence will land before you send it, and you seldom bruise anybody by accident. Bad news can come out blurred by all that care. A person may walk away from your gentle refusal still hoping, which is harder on them in the end."
        action:
          title: "Put the answer in the first line"
          body: "When you have something unwelcome to say, state it at the start in words that can’t be misread, and put all your warmth after it. Reread once, checking only whether a hopeful person could take it as a maybe."
          goal: { title: "Say the hard part first, kindly", category: social, perWeek: 1 }
      - id: middle
        from: 2.25
        label: "Frank when it is needed"
        meaning: "You move between tact and plain speaking."
        motifs: [bridge, cairn]
        insight:
          title: "Tact is the first thing to go"
          body: "With time in hand you choose your words well. When you are busy, the greetings fall off your messages and you become a person who writes ‘No. See attached.’ You know that it only means a full day. Those who are used to your softer side may wonder what they did."
        action:
          title: "Explain the short version"
          body: "On rushed days, add a few words of context to a curt reply: ‘Brief because I’m between things, all good.’ It takes three seconds, and it can save the other person an afternoon of rereading your full stop."
          goal: { title: "Add a friendly line to a quick reply", category: social, perWeek: 3 }
      - id: high
        from: 3.5
        label: "Tells it straight"
        meaning: "You say what you see and are little swayed by sentiment."
        motifs: [cairn, waterfall]
        insight:
          title: "The one to ask about the outfit"
          body: "People come to you when they want the truth, and to you, giving it is a form of respect. But someone who is smarting takes in very little. A point can be entirely correct and still fail to arrive, because the listener is busy recovering from the delivery."
        action:
          title: "Report the good facts too"
          body: "You probably skip what is working because it needs no action. Include it anyway, as it is part of an accurate picture. Before giving a verdict, name one thing that should stay as it is, and ask whether they would like the rest now."
          goal: { title: "Say what works before what doesn’t", category: social, perWeek: 2 }
  - key: strategic
    name: "Playing to win"
    group: "Your manner with people"
    description: "How competitive and tactical you are in your dealings with people."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Plays with an open hand"
        meaning: "You seldom manoeuvre for an advantage over others."
        motifs: [wildflowers, bridge]
        insight:
          title: "You pay the asking price"
          body: "Haggling and office politics probably strike you as tiring, and nobody has to wonder what you are really after. That earns lasting trust. Some situations are set up on the assumption that you will bargain, though, and there the first offer was never meant to be accepted."
        action:
          title: "Ask one honest question"
          body: "Take one bill, quote or fee each week and look up the going rate. If yours compares badly, say, ‘Is there any room on that?’ Wait for the reply. There is no bluffing involved, and the person opposite has very likely been expecting it."
          goal: { title: "Check one deal I could improve", category: career, perWeek: 1 }
      - id: middle
        from: 2.25
        label: "Tactical on occasion"
        meaning: "You use a little strategy when something important is at stake."
        motifs: [heron, path]
        insight:
          title: "You wait until they’ve had lunch"
          body: "You know to choose your moment and lead with the part that will appeal, and you may occasionally feel a bit sly about it. Most of this is just consideration with a purpose. It only turns into something else when it depends on the other person not knowing."
        action:
          title: "Try the out-loud test"
          body: "Before using a tactic, imagine describing it to the person concerned. If they would laugh, go ahead, and perhaps really tell them: ‘I’ve brought cake because I want a favour.’ If they would feel used, make the plain request instead."
          goal: { title: "Be open about what I am after", category: social, perWeek: 1 }
      - id: high
        from: 3.5
        label: "Thinks several moves ahead"
        meaning: "You readily spot and use the advantages in a situation."
        motifs: [balloon, heron]
        insight:
          title: "You can see the board"
          body: "You notice who really decides, what they want and when to hold back a card. It gets you good deals, and it makes you a formidable ally. Much of life is spent dealing with the same few people, and anyone who feels outmanoeuvred comes to the next round guarded."
        action:
          title: "Leave something on the table"
          body: "In a dealing with someone you will meet again, stop short of the best you could get, or tell them something useful that you could have kept back. Aim for an outcome that they will still be pleased with once they have thought it over."
          goal: { title: "Let the other person win something", category: social, perWeek: 1 }

items:
  - { scale: initiating, text: "When a new face appears somewhere I go, I am the first to say hello." }
  - { scale: warm, text: "I remember what is going on in people’s lives and ask about it." }
  - { scale: objecting, text: "If someone volunteers me for a job without asking, I tell them that I mind." }
  - { scale: reserved, text: "People can know me for ages and learn little about my life." }
  - { scale: dominant, text: "When a group is dithering, I decide what we will do." }
  - { scale: admitting-limits, text: "I nod along to hide that I have lost the thread.", reverse: true }
  - { scale: unassuming, text: "I am content for my part in a success to go unmentioned." }
  - { scale: blunt, text: "I give my honest verdict even when it will disappoint someone." }
  - { scale: praise, text: "When I admire something about a person, I say it to their face." }
  - { scale: deferring, text: "I feel relieved when someone else makes the decision." }
  - { scale: gregarious, text: "I am the one who gets a quiet table talking." }
  - { scale: strategic, text: "I work out what will sway a person before I ask them for something." }
  - { scale: objecting, text: "I agree to inconvenient favours because refusing feels too awkward.", reverse: true }
  - { scale: dominant, text: "In a shared task, I find myself handing out the jobs." }
  - { scale: praise, text: "I answer a compliment by pointing out what was wrong with my effort.", reverse: true }
  - { scale: reserved, text: "At gatherings I stay near the edge and watch." }
  - { scale: admitting-limits, text: "I can say ‘I was wrong about that’ without much of a struggle." }
  - { scale: strategic, text: "I keep useful information to myself until it gives me an advantage." }
  - { scale: warm, text: "I go out of my way to make a nervous person comfortable." }
  - { scale: initiating, text: "I keep an idea to myself until somebody asks for it.", reverse: true }
  - { scale: blunt, text: "I skip the pleasantries and go straight to the point." }
  - { scale: gregarious, text: "I round people up for outings and get-togethers." }
  - { scale: deferring, text: "When someone sounds sure, I assume they know better than I do." }
  - { scale: unassuming, text: "I take what people tell me at face value." }
  - { scale: admitting-limits, text: "When a job is beyond me, I tell someone early." }
  - { scale: gregarious, text: "I enjoy telling a story to a whole group." }
  - { scale: objecting, text: "When a friend’s habit is bothering me, I tell them." }
  - { scale: deferring, text: "I like to get someone’s approval before I go ahead with things." }
  - { scale: blunt, text: "Appeals to my feelings have little effect on my decisions." }
  - { scale: initiating, text: "When I want an opportunity, I ask for it outright." }
  - { scale: unassuming, text: "I am happy to take the humblest job in a group." }
  - { scale: dominant, text: "I am comfortable telling other people what needs doing." }
  - { scale: warm, text: "I greet people with obvious affection." }
  - { scale: strategic, text: "I enjoy coming out of a deal with the better half." }
  - { scale: reserved, text: "I chat freely about myself with people I have just met.", reverse: true }
  - { scale: praise, text: "When someone thanks me warmly, I can simply enjoy it." }
  - { scale: deferring, text: "I question instructions that make little sense to me, whoever gave them.", reverse: true }
  - { scale: warm, text: "I do little things for people just to brighten their day." }
  - { scale: initiating, text: "When a speaker invites questions, I am willing to go first." }
  - { scale: strategic, text: "I think about who could be useful to me and get on their good side." }
  - { scale: praise, text: "Embarrassment stops me from telling people how much I appreciate them.", reverse: true }
  - { scale: blunt, text: "I reword things several times to spare people’s feelings.", reverse: true }
  - { scale: dominant, text: "I avoid being the person in charge.", reverse: true }
  - { scale: unassuming, text: "I make sure people know about my achievements.", reverse: true }
  - { scale: objecting, text: "I stick to my refusal when someone keeps pushing." }
  - { scale: reserved, text: "I time my comings and goings to avoid having to chat." }
  - { scale: admitting-limits, text: "I bluff an answer when I feel I ought to know it.", reverse: true }
  - { scale: gregarious, text: "I introduce people to each other wherever I go." }
